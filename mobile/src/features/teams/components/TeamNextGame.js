import { useTranslation } from 'react-i18next';
import { List } from '../../../components';
import { useNow } from '../../../utils/useNow';
import GameCard from '../../games/components/GameCard';
import OpponentRow from '../../games/components/OpponentRow';
import { useGames } from '../../games/gamesApi';

/** The team's game in progress, or else its next scheduled game. */
const TeamNextGame = ({ team }) => {
  const { t } = useTranslation();
  const now = useNow();
  const games = useGames({ teamId: team.id }).items;
  const liveGame = games.find(game => game.status === 'in_progress');
  if (liveGame) return <GameCard game={liveGame} />;

  const nextGame = games.find(game => game.status === 'scheduled' && new Date(game.endsAt) > now);
  if (!nextGame) return null;
  return (
    <List>
      <OpponentRow game={nextGame} teamId={team.id} note={t('teams.games.next')} />
    </List>
  );
};

export default TeamNextGame;
