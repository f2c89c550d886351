import GamePreview from './GamePreview';
import GameRecap from './GameRecap';

const GameStory = ({ game }) => {
  if (!game.home || !game.away) return null;
  if (game.status === 'final') return <GameRecap game={game} />;
  return game.status === 'scheduled' || game.status === 'postponed' ? <GamePreview game={game} /> : null;
};

export default GameStory;
