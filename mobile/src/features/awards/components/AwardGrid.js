import { Grid } from '../../../components';
import { useLayout } from '../../../theme/useLayout';

const AwardGrid = ({ children }) => <Grid min={useLayout().isWide ? 170 : 150}>{children}</Grid>;

export default AwardGrid;
