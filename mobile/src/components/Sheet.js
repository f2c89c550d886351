import { useIsShown } from '../navigation/ShownContext';
import Question from './Question';
import SheetFrame from './SheetFrame';

/** A bottom sheet on a phone and a dialog on a desktop, open while it is rendered. Takes `title`, `onClose`, `footer` and `width`. */
const Sheet = props => useIsShown() && <SheetFrame {...props} overlay={<Question />} />;

export default Sheet;
