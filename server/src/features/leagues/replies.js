import { bool, number, text, time } from '../../platform/reply.js';

export const divisionReply = { id: text, leagueId: text, name: text, maxTeams: number, teamCount: number };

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
  myTeamId: text,
  divisions: [divisionReply],
};
