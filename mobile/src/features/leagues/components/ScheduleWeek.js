import { sideOf } from '@pinnie/rules/games';
import { addDays } from '@pinnie/rules/time';
import { useTranslation } from 'react-i18next';
import { Badge, Grid, Row, Section, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import GameCard from '../../games/components/GameCard';

const ScheduleWeek = ({ week, myTeamId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const describeBye = bye => (bye.date ? `${bye.name} (${format.date(bye.date)})` : bye.name);
  const dates = (
    <Text variant="caption" tone="muted">
      {t('leagues.range', { from: format.shortDate(week.startDate), to: format.shortDate(addDays(week.startDate, 6)) })}
    </Text>
  );

  return (
    <Section title={t('leagues.week', { number: week.number })} aside={dates}>
      <Grid min={280}>
        {week.games.map(game => (
          <GameCard key={game.id} game={game} highlight={Boolean(myTeamId && sideOf(game, myTeamId))} />
        ))}
      </Grid>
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
