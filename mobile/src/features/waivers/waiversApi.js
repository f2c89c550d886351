import { useList, useRead, useWaiting } from '../../api';

/** Reads `{ waiver }`, the required version or null. `isAccepted` includes an acceptance that is still in the outbox. */
export function useWaiverStatus() {
  const read = useRead('/me/waiver', { topics: ['waiver'] });
  const waiver = read.data?.waiver;
  const isAccepting = useWaiting(`waiverAcceptance:${waiver?.id}`).some(write => write.state !== 'refused');
  return { ...read, isAccepted: Boolean(waiver?.acceptedAt) || isAccepting };
}

export const useWaiver = id => useRead(`/waivers/${id}`);

export const useWaiverVersions = () => useList('/waivers', { topics: ['waiver', 'clearance'] });

export const useAcceptances = (waiverId, q) =>
  useList(`/waivers/${waiverId}/acceptances`, {
    params: { q },
    topics: ['clearance'],
    keepPrevious: true,
    save: false,
  });
