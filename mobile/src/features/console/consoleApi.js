import { useRead } from '../../api';
import { usePolling } from './usePolling';

const POLL_INTERVAL_MS = 60_000;

/** The number of pending items for each console menu entry, by the entry's key. */
export function useConsoleCounts(isEnabled) {
  const read = useRead(isEnabled ? '/admin/counts' : null, { topics: ['games', 'staff:counts', 'staff:players'] });
  return usePolling(read, POLL_INTERVAL_MS).data?.counts ?? {};
}
