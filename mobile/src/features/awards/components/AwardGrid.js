import { Grid } from '../../../components';

// Two tiles fit side by side on a 360 px phone.
const MIN_TILE_WIDTH = 150;

const AwardGrid = ({ children }) => <Grid min={MIN_TILE_WIDTH}>{children}</Grid>;

export default AwardGrid;
