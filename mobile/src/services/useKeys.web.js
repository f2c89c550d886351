import { useEffect, useEffectEvent } from 'react';
import { useIsShown } from '../navigation/ShownContext';

export const useKeys = (handler, isActive = true) => {
  const isListening = useIsShown() && isActive;
  const onKey = useEffectEvent(handler);
  useEffect(() => {
    if (!isListening) return undefined;
    // In the capture phase, because a TextInput stops its key events from bubbling.
    const listener = event => onKey(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isListening]);
};
