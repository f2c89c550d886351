import { bool, json, number, text, time } from '../../platform/reply.js';
import { gameReply } from '../games/replies.js';

const recordReply = { wins: number, losses: number, ties: number };

const totalReply = {
  rank: number,
  points: number,
  adjustmentPoints: number,
  leagueCount: number,
  titleCount: number,
  ...recordReply,
};

export const groupReply = { id: text, schoolId: text, name: text, kind: text, color: text, isArchived: bool };

export const groupTeamReply = {
  id: text,
  name: text,
  color: text,
  leagueId: text,
  leagueName: text,
  season: text,
  sport: text,
  groupId: text,
  groupName: text,
  status: text,
  ...recordReply,
};

export const affiliationReply = { ...groupTeamReply, captainName: text };

export const adjustmentReply = {
  id: text,
  groupId: text,
  groupName: text,
  groupColor: text,
  year: number,
  points: number,
  reason: text,
  createdAt: time,
};

export const groupDetailReply = {
  ...groupReply,
  year: number,
  currentYear: number,
  history: [{ year: number, ...totalReply }],
  entries: [{ ...groupTeamReply, points: number, isChampion: bool, isCounted: bool }],
  adjustments: [adjustmentReply],
};

export const cupReply = {
  year: number,
  currentYear: number,
  years: [number],
  pointsTable: json,
  items: [{ ...groupReply, ...totalReply, isMine: bool }],
};

export const pointLineReply = { kind: text, points: number, game: gameReply };
export const importRowReply = { line: number, name: text, kind: text, color: text, action: text, problem: text };
