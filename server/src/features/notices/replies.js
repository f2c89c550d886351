import { number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';

export const noticeReply = {
  id: text,
  schoolId: text,
  senderId: text,
  senderName: text,
  kind: text,
  audience: { type: text, refId: text, name: text, date: text, venue: text },
  title: text,
  body: text,
  channels: [text],
  sentAt: time,
  recipientCount: number,
  emailCount: number,
  readCount: number,
  failedCount: number,
  status: text,
};

export const recipientReply = { ...playerReply, email: text, pushState: text, emailState: text, readAt: time };

export const messageReply = { id: text, kind: text, title: text, body: text, link: text, sentAt: time, readAt: time };

export const templateReply = { id: text, title: text, body: text };
