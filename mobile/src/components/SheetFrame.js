import { Modal } from 'react-native';
import SheetPanel from './SheetPanel';

const SheetFrame = ({ overlay, ...props }) => (
  <Modal transparent statusBarTranslucent aria-label={props.title} onRequestClose={props.onClose}>
    <SheetPanel {...props} />
    {overlay}
  </Modal>
);

export default SheetFrame;
