import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Section, Skeleton } from '../../../components';
import CalendarFeedCard from '../../calendar/components/CalendarFeedCard';
import { useGames } from '../../games/gamesApi';
import { MY_RESULTS_FILTERS, MY_SCHEDULE_FILTERS } from '../scoreboardApi';
import GameGrid from './GameGrid';

const MySchedule = () => {
  const { t } = useTranslation();
  const schedule = useGames(MY_SCHEDULE_FILTERS);
  const results = useGames(MY_RESULTS_FILTERS);
  const empty = (
    <EmptyState
      icon="calendar-blank"
      title={t('scoreboard.noOwnGames')}
      body={t('scoreboard.noOwnGamesBody')}
      action={{ label: t('leagues.browse'), to: '/leagues' }}
    />
  );

  return (
    <>
      <Section title={t('scoreboard.groups.upcoming')}>
        <PagedList list={schedule} empty={empty} skeleton={<Skeleton height={120} />}>
          {games => <GameGrid games={games} showLeague />}
        </PagedList>
      </Section>
      {schedule.items.length > 0 && <CalendarFeedCard />}
      {results.items.length > 0 && (
        <Section title={t('scoreboard.groups.finished')}>
          <PagedList list={results}>{games => <GameGrid games={games} showLeague />}</PagedList>
        </Section>
      )}
    </>
  );
};

export default MySchedule;
