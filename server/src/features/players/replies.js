import { bool, number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { crestReply } from '../teams/replies.js';

export const ejectionReply = { id: text, gameId: text, reason: text, createdAt: time, decidedAt: time };
export const suspensionReply = { id: text, reason: text, startsAt: time, endsAt: time, isActive: bool };

export const directoryEntryReply = {
  ...playerReply,
  email: text,
  emailProved: bool,
  role: text,
  games: number,
  wins: number,
  points: number,
  sportsmanship: number,
  needsWaiver: bool,
  isSuspended: bool,
  hasPendingEjection: bool,
};

export const profileReply = {
  ...directoryEntryReply,
  createdAt: time,
  teams: [{ ...crestReply, status: text, leagueName: text, season: text, isCaptain: bool }],
  waiver: { title: text, version: number, acceptedAt: time },
  ejections: [ejectionReply],
  suspensions: [suspensionReply],
};
