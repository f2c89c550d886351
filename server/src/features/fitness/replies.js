import { number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';

const bookingStateReply = { id: text, state: text, waitlistPosition: number };

export const classReply = {
  id: text,
  schoolId: text,
  seriesId: text,
  title: text,
  venue: text,
  startsAt: time,
  endsAt: time,
  capacity: number,
  status: text,
  statusReason: text,
  bookedCount: number,
  waitlistCount: number,
  myBooking: bookingStateReply,
};

export const bookingReply = {
  ...bookingStateReply,
  classId: text,
  userId: text,
  createdAt: time,
  title: text,
  startsAt: time,
  endsAt: time,
  venue: text,
  classStatus: text,
};

export const attendeeReply = { ...bookingStateReply, ...playerReply };
