import { SIDES, isCalledOff, resultFor } from '@pinnie/rules/games';
import { clockOf, dayOf } from '@pinnie/rules/time';
import { isScoreMissing } from '@pinnie/rules/tonight';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import GameStatusBadge, { STATUS_TONES } from '../../games/components/GameStatusBadge';
import { getTeamName, getVenueName } from '../../games/gameText';
import { useSports } from '../../sports/sportsApi';

function getWarning(game, now) {
  if (isScoreMissing(game, now)) return 'needsScore';
  return game.isShort ? 'short' : null;
}

const TileFrame = ({ event, kindName, badge, showVenue, children, ...props }) => {
  const format = useFormat();
  const startsOnTheHour = clockOf(event.startsAt, format.zone).endsWith(':00');
  const details = [!startsOnTheHour && format.time(event.startsAt), showVenue && getVenueName(event), kindName];
  return (
    <Card gap="xs" style={styles.tile} {...props}>
      <Row gap="xs" style={styles.header}>
        <Text variant="caption" tone="muted" lines={1} grow>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {badge}
      </Row>
      {children}
    </Card>
  );
};

const TeamLine = ({ game, side }) => {
  const { t } = useTranslation();
  const result = resultFor(game, side);
  const defaultTone = isCalledOff(game) || !game[side] ? 'muted' : 'text';
  const tone = result === 'win' ? 'accent' : defaultTone;
  return (
    <Row>
      <Text variant="strong" tone={tone} lines={2} grow>
        {getTeamName(game, side)}
      </Text>
      <Text variant="strong" tone={tone}>
        {game.status === 'forfeit' ? t(`common.resultLetters.${result}`) : game[`${side}Score`]}
      </Text>
    </Row>
  );
};

const GameTile = ({ event: game, now, showVenue }) => {
  const { t } = useTranslation();
  const warning = getWarning(game, now);
  const opensScoreEntry = warning === 'needsScore' || game.status === 'in_progress';
  const statusBadge = game.status !== 'scheduled' && <GameStatusBadge status={game.status} />;
  return (
    <TileFrame
      event={game}
      showVenue={showVenue}
      kindName={useSports().get(game.sport).name}
      badge={warning ? <Badge tone="attention" label={t(`tonight.board.${warning}`)} /> : statusBadge}
      stripe={warning ? 'attention' : STATUS_TONES[game.status]}
      to={opensScoreEntry ? `/admin/games/${game.id}/score` : `/games/${game.id}`}
    >
      {SIDES.map(side => (
        <TeamLine key={side} game={game} side={side} />
      ))}
    </TileFrame>
  );
};

const ClassTile = ({ event, showVenue }) => {
  const { t } = useTranslation();
  const { zone } = useFormat();
  return (
    <TileFrame
      event={event}
      showVenue={showVenue}
      kindName={t('common.menu.fitness')}
      badge={isCalledOff(event) && <GameStatusBadge status="cancelled" />}
      stripe="info"
      to={`/admin/fitness?date=${dayOf(event.startsAt, zone)}`}
    >
      <Text variant="strong" tone={isCalledOff(event) ? 'muted' : 'text'} lines={2}>
        {event.title}
      </Text>
    </TileFrame>
  );
};

const BoardTile = props => (props.event.isClass ? <ClassTile {...props} /> : <GameTile {...props} />);

const styles = StyleSheet.create({
  tile: { paddingVertical: space.md, paddingHorizontal: space.md - 2 },
  header: { minHeight: 20 },
});

export default BoardTile;
