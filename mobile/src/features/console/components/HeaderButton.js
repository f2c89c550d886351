import { Button, IconButton } from '../../../components';
import { useLayout } from '../../../theme/useLayout';

/** A secondary action beside a screen's title: labeled on a desktop, and only its icon on a phone. */
const HeaderButton = props =>
  useLayout().isWide ? <Button kind="secondary" {...props} /> : <IconButton filled {...props} />;

export default HeaderButton;
