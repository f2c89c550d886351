import { venueKey } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { useRead, useSend, useWaiting } from '../../api';

const isPending = write => write.state !== 'refused';

export const getVenueRecord = venue => `venue:${venueKey(venue.name)}`;

/** Reads `{ items: [{ id, name, hours, closedDates }] }`: every venue that staff set up or that a game or class names. */
export const useVenues = () => useRead('/venues', { topics: ['venues'] });

/** Returns `venues` with the outbox's waiting writes applied. */
export function usePendingVenues(venues) {
  const venuesByRecord = new Map(venues.map(venue => [getVenueRecord(venue), venue]));
  for (const { record, method, data } of useWaiting('venue:').filter(isPending)) {
    if (method === 'DELETE') venuesByRecord.delete(record);
    else venuesByRecord.set(record, { ...venuesByRecord.get(record), ...data });
  }
  return [...venuesByRecord.values()];
}

export function useVenueWrites() {
  const { t } = useTranslation();
  const send = useSend();
  const sendWrite = (venue, write, done) =>
    send({ ...write, record: getVenueRecord(venue), label: t('venues.write', { venue: venue.name }) }, { done });
  return {
    saveVenue: venue => sendWrite(venue, { method: 'PUT', url: '/venues', data: venue }, t('venues.saved')),
    deleteVenue: venue => sendWrite(venue, { method: 'DELETE', url: `/venues/${venue.id}` }, t('venues.removed')),
  };
}

/** Reads a team's blocked times with any waiting write applied. `saveItems` replaces them. */
export function useBlockedTimes(team) {
  const { t } = useTranslation();
  const send = useSend();
  const url = `/teams/${team.id}/blocked-times`;
  const record = `blockedTimes:${team.id}`;
  const { data } = useRead(url, { topics: [`team:${team.id}`, `league:${team.leagueId}`] });
  const pendingWrite = useWaiting(record).findLast(isPending);
  const label = t('venues.blocked.write', { team: team.name });
  return {
    record,
    blockedTimes: data && { ...data, ...pendingWrite?.data },
    saveItems: items =>
      send({ method: 'PUT', url, data: { items }, record, label, replaces: 'items' }, { done: t('common.saved') }),
  };
}
