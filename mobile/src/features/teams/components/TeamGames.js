import { isFinished } from '@pinnie/rules/games';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Section } from '../../../components';
import { useGames } from '../../games/gamesApi';
import GameGrid from '../../scoreboard/components/GameGrid';

const GameSection = ({ title, games }) =>
  games.length > 0 && (
    <Section title={title}>
      <GameGrid games={games} />
    </Section>
  );

const TeamGames = ({ team }) => {
  const { t } = useTranslation();
  const list = useGames({ teamId: team.id });
  const [pastGames, upcomingGames] = partition(list.items, game => isFinished(game) || game.status === 'cancelled');
  const empty = <EmptyState icon="calendar-blank" title={t('teams.games.empty')} body={t('teams.games.emptyBody')} />;
  return (
    <PagedList list={list} empty={empty}>
      {() => (
        <>
          <GameSection title={t('teams.games.upcoming')} games={upcomingGames} />
          <GameSection title={t('teams.games.results')} games={[...pastGames].reverse()} />
        </>
      )}
    </PagedList>
  );
};

export default TeamGames;
