import { bool, number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';

export const clubReply = {
  id: text,
  schoolId: text,
  name: text,
  description: text,
  color: text,
  myState: text,
  canManage: bool,
  memberCount: number,
  officerCount: number,
  requestCount: number,
  nextEventAt: time,
};

export const eventReply = {
  id: text,
  clubId: text,
  title: text,
  venue: text,
  startsAt: time,
  endsAt: time,
  status: text,
};

export const clubDetailReply = { ...clubReply, events: [eventReply] };
export const memberReply = { ...playerReply, state: text };
export const requestReply = { ...memberReply, requestedAt: time };
