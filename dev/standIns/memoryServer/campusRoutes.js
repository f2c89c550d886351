import { bookingSchema, newClassSchema } from '@pinnie/rules/fitness';
import { NOTICES_PER_HOUR, noticeSchema } from '@pinnie/rules/notices';
import { BUILT_IN_SPORTS } from '@pinnie/rules/sports';
import { addMinutes } from '@pinnie/rules/time';
import { tooOften } from '../../../server/src/platform/errors.js';
import { getRecord, insertRecord } from './state.js';

const createClass = ({ state, body }) => insertRecord(state.classes, { ...body, status: 'scheduled' });

function createBooking({ state, user, body: { classId } }) {
  const bookingCount = state.bookings.filter(booking => booking.classId === classId).length;
  const isFull = bookingCount >= getRecord(state.classes, classId).capacity;
  return insertRecord(state.bookings, { classId, userId: user.id, state: isFull ? 'waitlisted' : 'booked' });
}

/** Counts the audience types `everyone`, `league` and `division`. The others count as empty. */
function countRecipients(state, { type, refId }) {
  if (type === 'everyone') return state.users.filter(user => user.schoolId).length;
  const teams = state.teams.filter(team => team.leagueId === refId || team.divisionId === refId);
  return teams.flatMap(team => team.memberIds).length;
}

function sendNotice({ state, user, body }) {
  const sentAt = new Date();
  const windowStart = addMinutes(sentAt, -60);
  const recentNotices = state.notices.filter(notice => notice.senderId === user.id && notice.sentAt > windowStart);
  if (recentNotices.length >= NOTICES_PER_HOUR) throw tooOften('notices.hourlyLimit', { max: NOTICES_PER_HOUR });
  const recipientCount = countRecipients(state, body.audience);
  return insertRecord(state.notices, { ...body, senderId: user.id, sentAt, recipientCount });
}

export const campusRoutes = {
  'GET /health': { access: 'public', handle: () => ({ ok: true }) },
  'GET /sports': { handle: () => ({ items: BUILT_IN_SPORTS }) },
  'POST /classes': { access: 'admin', schema: newClassSchema, status: 201, handle: createClass },
  'POST /bookings': { schema: bookingSchema, status: 201, handle: createBooking },
  'POST /notices': { access: 'admin', schema: noticeSchema, status: 201, handle: sendNotice },
};
