import { bool, json, number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { gameReply } from '../games/replies.js';

export const scoresheetReply = {
  ...gameReply,
  homeRating: number,
  awayRating: number,
  playersNeeded: number,
  players: [
    {
      id: text,
      ...playerReply,
      teamId: text,
      isCaptain: bool,
      checkedIn: bool,
      byDefault: bool,
      isCleared: bool,
      clearanceIssues: [text],
      values: json,
      sportsmanship: number,
    },
  ],
};

export const scoreWriteReply = {
  id: text,
  change: json,
  applied: bool,
  conflict: bool,
  madeAt: time,
  authorName: text,
};

const standingReply = {
  name: text,
  color: text,
  rank: number,
  wins: number,
  losses: number,
  ties: number,
  points: number,
  differential: number,
};
const matchupReply = { home: { name: text }, away: { name: text } };

export const correctionPreviewReply = {
  standings: [{ id: text, before: standingReply, after: standingReply }],
  bracket: [{ id: text, before: matchupReply, after: matchupReply }],
  awards: [{ id: text, kind: text, title: text, isGranted: bool, playerNames: [text] }],
};
