import { Grid } from '../../../components';
import GameCard from '../../games/components/GameCard';

const GameGrid = ({ games, hideDay }) => (
  <Grid min={300}>
    {games.map(game => (
      <GameCard key={game.id} game={game} hideDay={hideDay} showLeague />
    ))}
  </Grid>
);

export default GameGrid;
