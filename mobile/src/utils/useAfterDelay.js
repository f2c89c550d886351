import { useEffect, useState } from 'react';

export const SPINNER_DELAY_MS = 1000;

/** Follows `value`, once it has stayed the same for `delay` ms. Until then it is `initial`. */
export function useAfterDelay(value, delay, initial = value) {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
}

/** True once something has been busy for a second, which is when a spinner shows. */
export const useIsSlow = isBusy => useAfterDelay(isBusy, SPINNER_DELAY_MS, false) && isBusy;
