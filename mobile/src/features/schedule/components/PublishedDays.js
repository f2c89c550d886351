import { dayOf } from '@pinnie/rules/time';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Grid, Row, Section, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { radius, space, tint } from '../../../theme/theme';
import GameStatusBadge from '../../games/components/GameStatusBadge';
import { formatMatchup, getVenueName } from '../../games/gameText';
import { getSeriesColor } from '../labels';

const GameTile = ({ game, color }) => {
  const format = useFormat();
  return (
    <Card
      to={`/games/${game.id}`}
      stripe={color}
      gap="xs"
      style={[styles.tile, { backgroundColor: tint(color, 0.13) }]}
    >
      <Row spread style={styles.heading}>
        <Text variant="label" color={color} lines={1}>
          {format.time(game.startsAt)} · {getVenueName(game)}
        </Text>
        {game.status !== 'scheduled' && <GameStatusBadge status={game.status} />}
      </Row>
      <Text variant="strong" lines={2}>
        {formatMatchup(game)}
      </Text>
      <Text variant="caption" tone="muted" lines={1}>
        {game.leagueName}
      </Text>
    </Card>
  );
};

const PublishedDays = ({ games }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const leagueIds = uniq(games.map(game => game.leagueId)).sort();
  return Object.entries(groupBy(games, game => dayOf(game.startsAt, format.zone))).map(([date, dayGames]) => (
    <Section
      key={date}
      title={upperFirst(format.longDate(date))}
      aside={<Text tone="muted">{t('schedule.gameCount', { count: dayGames.length })}</Text>}
    >
      <Grid min={250} gap="sm">
        {dayGames.map(game => (
          <GameTile key={game.id} game={game} color={getSeriesColor(leagueIds.indexOf(game.leagueId))} />
        ))}
      </Grid>
    </Section>
  ));
};

const styles = StyleSheet.create({
  tile: { padding: space.md, borderRadius: radius.button },
  heading: { minHeight: space.xl },
});

export default PublishedDays;
