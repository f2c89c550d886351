import { useRead } from '../../api';

/** How much waits for staff behind each entry of the console's menu, by the entry's key. */
export const useConsoleCounts = isWanted =>
  useRead(isWanted ? '/admin/counts' : null, { topics: ['games', 'staff:counts'] }).data?.counts ?? {};
