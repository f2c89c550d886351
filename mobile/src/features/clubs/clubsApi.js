import { t } from 'i18next';
import { useList, useRead } from '../../api';

/** Names both the club's outbox record and its socket topic. */
export const getClubRecord = clubId => `club:${clubId}`;
export const getMemberRecord = (clubId, userId) => `clubMember:${clubId}:${userId}`;
export const getEventRecord = eventId => `clubEvent:${eventId}`;
export const getNewEventsRecord = clubId => `newClubEvent:${clubId}`;

export const useClubs = params => useList('/clubs', { params, topics: ['clubs'], keepPrevious: true });
export const useClub = clubId => useRead(`/clubs/${clubId}`, { topics: [getClubRecord(clubId)] });
export const useMembers = clubId => useList(`/clubs/${clubId}/members`, { topics: [getClubRecord(clubId)] });
export const useRequests = clubId => useList(`/clubs/${clubId}/requests`, { topics: [getClubRecord(clubId)] });

/** Updates `club`, or creates one when `club` is undefined. */
export const saveClub = (club, data) => ({
  ...(club
    ? { method: 'PUT', url: `/clubs/${club.id}`, record: getClubRecord(club.id) }
    : { method: 'POST', url: '/clubs', record: `newClub:${data.name}` }),
  data,
  label: t('clubs.writes.save', { name: data.name }),
});

export const deleteClub = club => ({
  method: 'DELETE',
  url: `/clubs/${club.id}`,
  record: getClubRecord(club.id),
  label: t('clubs.writes.delete', { name: club.name }),
});

export const requestMembership = (club, userId) => ({
  method: 'POST',
  url: `/clubs/${club.id}/requests`,
  record: getMemberRecord(club.id, userId),
  label: t('clubs.writes.request', { name: club.name }),
});

export const removeMember = (club, userId) => ({
  method: 'DELETE',
  url: `/clubs/${club.id}/members/${userId}`,
  record: getMemberRecord(club.id, userId),
  label: t('clubs.writes.member', { name: club.name }),
});

export const setMemberState = (club, userId, state) => ({
  ...removeMember(club, userId),
  method: 'PUT',
  data: { state },
});

/** Updates `event`, or creates one in `club` when `event` is undefined. */
export const saveEvent = (club, event, data) => ({
  ...(event
    ? { method: 'PUT', url: `/club-events/${event.id}`, record: getEventRecord(event.id) }
    : { method: 'POST', url: `/clubs/${club.id}/events`, record: getNewEventsRecord(club.id) }),
  data,
  label: t('clubs.writes.saveEvent', { title: data.title }),
});

export const cancelEvent = event => ({
  method: 'POST',
  url: `/club-events/${event.id}/cancel`,
  record: getEventRecord(event.id),
  label: t('clubs.writes.cancelEvent', { title: event.title }),
});
