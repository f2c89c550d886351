import { dayOf } from '@pinnie/rules/time';
import { t } from 'i18next';

/** Returns the last suspended day, or null for an open-ended suspension. `endsAt` is exclusive. */
export const getLastDate = ({ endsAt }, zone) => (endsAt ? dayOf(Date.parse(endsAt) - 1, zone) : null);

export function formatActiveSuspension(suspension, format) {
  const lastDate = getLastDate(suspension, format.zone);
  return lastDate ? t('players.suspendedThrough', { date: format.date(lastDate) }) : t('players.suspendedIndefinitely');
}
