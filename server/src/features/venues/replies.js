import { number, text } from '../../platform/reply.js';

export const venueReply = {
  id: text,
  name: text,
  hours: [{ weekdays: [number], fromTime: text, toTime: text }],
  closedDates: [{ firstDate: text, lastDate: text, reason: text }],
};

export const blockedTimeReply = { weekday: number, date: text, fromTime: text, toTime: text };
