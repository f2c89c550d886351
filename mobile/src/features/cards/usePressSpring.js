import { useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from '../../utils/useReducedMotion';

const PRESSED_SCALE = 0.97;

/** Returns a `springStyle` for an `Animated.View`, and the `pressHandlers` that drive it. */
export function usePressSpring() {
  const [scale] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();
  const animateTo = toValue => Animated.spring(scale, { toValue, useNativeDriver: Platform.OS !== 'web' }).start();
  return {
    springStyle: { transform: [{ scale }] },
    pressHandlers: isMotionReduced ? {} : { onPressIn: () => animateTo(PRESSED_SCALE), onPressOut: () => animateTo(1) },
  };
}
