import { number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';

/** A team as it appears inside other replies. */
export const crestReply = {
  id: text,
  name: text,
  color: text,
  wins: number,
  losses: number,
  ties: number,
  rank: number,
};

export const teamReply = {
  ...crestReply,
  leagueId: text,
  divisionId: text,
  captainId: text,
  groupId: text,
  inviteCode: text,
  sportsmanshipAvg: number,
  members: [{ id: text, ...playerReply, joinedAt: time, status: text }],
};
