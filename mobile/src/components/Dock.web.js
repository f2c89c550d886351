import { View } from 'react-native';

const Dock = ({ bottomInset, style, onHeightChange, children }) => (
  <View
    onLayout={event => onHeightChange(event.nativeEvent.layout.height - bottomInset)}
    style={[style, { paddingBottom: bottomInset }]}
  >
    {children}
  </View>
);

export default Dock;
