import { useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { space } from '../theme/theme';

/** A sheet's scroll view. When the keyboard shrinks it, it scrolls to keep the focused input visible. */
const SheetScroll = props => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + space.section - layout.height);
      if (y > scrollOffset.current) scrollRef.current.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedInput}
      onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      {...props}
    />
  );
};

export default SheetScroll;
