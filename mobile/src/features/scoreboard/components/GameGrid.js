import { Grid } from '../../../components';
import GameCard from '../../games/components/GameCard';

const GameGrid = ({ games, hideDay, showLeague }) => (
  <Grid min={300}>
    {games.map(game => (
      <GameCard key={game.id} game={game} hideDay={hideDay} showLeague={showLeague} />
    ))}
  </Grid>
);

export default GameGrid;
