import { useTranslation } from 'react-i18next';
import { useRead, useSend } from '../../api';
import { confirm } from '../../components';

export const useDivisionTeams = division =>
  useRead(`/divisions/${division.id}/teams`, { topics: [`league:${division.leagueId}`, `division:${division.id}`] });

export const useRegistration = leagueId =>
  useRead(`/leagues/${leagueId}/registration`, { topics: [`league:${leagueId}`] });

export const useMyWaitlistEntry = leagueId =>
  useRead(`/leagues/${leagueId}/waitlist-entry`, { topics: [`league:${leagueId}`] });

/** Returns a function that asks for confirmation and then deletes a waitlist entry. */
export function useDeleteWaitlistEntry() {
  const { t } = useTranslation();
  const send = useSend();
  return async entry => {
    const label = t('registration.removeEntry', { team: entry.name });
    const body = t('registration.removeEntryBody');
    if (!(await confirm({ title: label, body, action: t('common.remove'), isDestructive: true }))) return;
    await send(
      { method: 'DELETE', url: `/waitlist-entries/${entry.id}`, record: `waitlist:${entry.divisionId}`, label },
      { done: t('registration.entryRemoved') },
    );
  };
}

/** Returns `remindTeams(label, teamId)`, which reminds every short team if `teamId` is undefined. */
export function useRemindTeams(leagueId) {
  const { t } = useTranslation();
  const send = useSend();
  const write = {
    method: 'POST',
    url: `/leagues/${leagueId}/roster-reminders`,
    record: `league:${leagueId}`,
    perishable: true,
  };
  return (label, teamId) => send({ ...write, data: { teamId }, label }, { done: t('registration.reminderSent') });
}
