import { number, text, time } from '../../platform/reply.js';
import { gameReply } from '../games/replies.js';

export const classReply = { id: text, title: text, startsAt: time, venue: text };

export const closureGameReply = { ...gameReply, previousStatus: text, originalStartsAt: time };

export const closureReply = {
  id: text,
  date: text,
  fromTime: text,
  toTime: text,
  venues: [text],
  status: text,
  reason: text,
  gameCount: number,
  classCount: number,
  recipientCount: number,
  noticeId: text,
  createdAt: time,
  undoneAt: time,
};

export const closureDetailReply = { ...closureReply, games: [closureGameReply], classes: [classReply] };
