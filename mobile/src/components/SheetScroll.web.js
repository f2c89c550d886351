import { ScrollView } from 'react-native';

// Focusable, so that the arrow keys can scroll a sheet that contains no control.
const SheetScroll = props => <ScrollView tabIndex={0} {...props} />;

export default SheetScroll;
