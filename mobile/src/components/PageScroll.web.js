import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useRuntime } from '../api/RuntimeContext';

const PULL_PX = 120;

const PageScroll = ({ dockHeight, ...props }) => {
  const { refresh } = useRuntime();
  const pullStart = useRef(Infinity);
  const touchY = event => event.nativeEvent.changedTouches[0].clientY;
  return (
    <ScrollView
      onTouchStart={event => (pullStart.current = event.currentTarget.scrollTop === 0 ? touchY(event) : Infinity)}
      onTouchEnd={event => touchY(event) - pullStart.current > PULL_PX && refresh()}
      {...props}
    />
  );
};

export default PageScroll;
