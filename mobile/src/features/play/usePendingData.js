import { useWaiting } from '../../api';

/** The `data` of the latest write to `record` that its reads do not show yet, or undefined. */
export const usePendingData = record => useWaiting(record).findLast(write => write.state !== 'refused')?.data;
