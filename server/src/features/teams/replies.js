import { bool, number, text, time } from '../../platform/reply.js';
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

export const teamSummaryReply = {
  ...crestReply,
  leagueId: text,
  leagueName: text,
  sport: text,
  season: text,
  divisionId: text,
  divisionName: text,
  nights: [number],
  captainId: text,
  rosterSize: number,
  minRoster: number,
  maxRoster: number,
  form: [text],
};

export const teamReply = {
  ...teamSummaryReply,
  league: {
    id: text,
    name: text,
    status: text,
    regOpens: time,
    regCloses: time,
    rosterDeadline: time,
  },
  groupId: text,
  group: { id: text, name: text },
  groupApproved: bool,
  inviteCode: text,
  points: number,
  pointsFor: number,
  pointsAgainst: number,
  sportsmanshipAvg: number,
  isRecruiting: bool,
  rosterConfirmedAt: time,
  withdrawnAt: time,
  hasGames: bool,
  remainingGameCount: number,
  members: [
    { id: text, ...playerReply, isCaptain: bool, joinedAt: time, status: text, gameCount: number, points: number },
  ],
};
