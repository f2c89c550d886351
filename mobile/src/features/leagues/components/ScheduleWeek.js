import { addDays, dayOf } from '@pinnie/rules/time';
import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { Badge, Grid, Row, Section, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import GameCard from '../../games/components/GameCard';

const ScheduleWeek = ({ week }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const gamesByDate = groupBy(week.games, game => dayOf(game.startsAt, format.zone));
  const describeBye = bye => (bye.date ? `${bye.name} (${format.date(bye.date)})` : bye.name);
  const dates = (
    <Text variant="caption" tone="muted">
      {t('leagues.range', { from: format.shortDate(week.startDate), to: format.shortDate(addDays(week.startDate, 6)) })}
    </Text>
  );

  return (
    <Section title={t('leagues.week', { number: week.number })} aside={dates}>
      {Object.entries(gamesByDate).map(([date, games]) => (
        <Stack key={date} gap="sm">
          <Text variant="label" tone={date === format.today() ? 'accent' : 'muted'}>
            {format.day(games[0].startsAt)}
          </Text>
          <Grid min={280}>
            {games.map(game => (
              <GameCard key={game.id} game={game} hideDay />
            ))}
          </Grid>
        </Stack>
      ))}
      {week.byes.length > 0 && (
        <Row>
          <Badge tone="info" label={t('leagues.bye')} />
          <Text tone="muted" grow>
            {week.byes.map(describeBye).join(', ')}
          </Text>
        </Row>
      )}
    </Section>
  );
};

export default ScheduleWeek;
