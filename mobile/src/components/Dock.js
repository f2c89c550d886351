import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

/** A bar at the bottom of a screen that rises with the keyboard, which covers only its `bottomInset`. */
const Dock = ({ bottomInset, style, onHeightChange, children }) => {
  const windowHeight = useWindowDimensions().height;
  const [contentBottom, setContentBottom] = useState(windowHeight);

  function handleLayout({ nativeEvent: { layout } }) {
    const contentHeight = layout.height - bottomInset;
    setContentBottom(layout.y + contentHeight);
    onHeightChange(contentHeight);
  }

  return (
    <KeyboardStickyView
      offset={{ opened: windowHeight - contentBottom }}
      onLayout={handleLayout}
      style={[style, { paddingBottom: bottomInset }]}
    >
      {children}
    </KeyboardStickyView>
  );
};

export default Dock;
