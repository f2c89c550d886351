import { Modal, Platform } from 'react-native';
import SheetPanel from './SheetPanel';

// A phone hides a covered modal from screen readers, whereas react-native-web only removes its dialog role.
const SheetFrame = ({ overlay, isCovered, ...props }) => (
  <Modal
    transparent
    statusBarTranslucent
    aria-label={props.title}
    aria-hidden={isCovered && Platform.OS === 'web'}
    onRequestClose={props.onClose}
  >
    <SheetPanel {...props} />
    {overlay}
  </Modal>
);

export default SheetFrame;
