import { useEffect, useEffectEvent } from 'react';

/** Refetches `read` every `intervalMs` and returns it: for figures that change with time or without a topic. */
export function usePolling(read, intervalMs) {
  const refetch = useEffectEvent(() => read.refetch());
  useEffect(() => {
    const timer = setInterval(() => refetch(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return read;
}
