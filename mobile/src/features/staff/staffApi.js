import { t } from 'i18next';
import { useRead, useWaiting } from '../../api';

export const useStaff = () => useRead('/staff', { topics: ['staff:members', 'leagues'] });

export const getStaffRecord = userId => `staffMember:${userId}`;

export const createAppointmentWrite = (member, data) => ({
  method: 'PUT',
  url: `/staff/${member.userId}`,
  data,
  optimisticData: { ...member, ...data },
  record: getStaffRecord(member.userId),
  label: t('staff.appointmentWrite', { name: member.displayName }),
});

export const createRemovalWrite = member => ({
  method: 'DELETE',
  url: `/staff/${member.userId}`,
  record: getStaffRecord(member.userId),
  label: t('staff.remove', { name: member.displayName }),
});

/** Returns `storedMembers` with pending appointments applied. A pending removal stays listed, marked as waiting. */
export function useOptimisticMembers(storedMembers) {
  const appointed = useWaiting('staffMember:').flatMap(write => write.optimisticData ?? []);
  const memberById = new Map([...storedMembers, ...appointed].map(member => [member.userId, member]));
  return [...memberById.values()];
}
