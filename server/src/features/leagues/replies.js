import { bool, number, text, time } from '../../platform/reply.js';

const divisionReply = {
  id: text,
  leagueId: text,
  name: text,
  maxTeams: number,
  teamCount: number,
  nights: [number],
  fromTime: text,
  toTime: text,
  bracketId: text,
};

export const leagueReply = {
  id: text,
  schoolId: text,
  name: text,
  program: text,
  sport: text,
  season: text,
  status: text,
  isGroupLeague: bool,
  regOpens: time,
  regCloses: time,
  rosterDeadline: time,
  firstDate: text,
  lastDate: text,
  minRoster: number,
  maxRoster: number,
  gameMinutes: number,
  playersNeeded: number,
  blockedTimesLimit: number,
  playoffTeams: number,
  playoffMinSportsmanship: number,
  playoffMaxForfeits: number,
  myTeamId: text,
  myDivisionId: text,
  divisions: [divisionReply],
};

export const leagueDetailReply = { ...leagueReply, rulesText: text };

export const weekReply = {
  startDate: text,
  gameCount: number,
  byes: [{ id: text, name: text, color: text, date: text }],
};
