import { View } from 'react-native';

const Dock = ({ bottomInset, style, children }) => (
  <View style={[style, { paddingBottom: bottomInset }]}>{children}</View>
);

export default Dock;
