import { bool, json, number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { crestReply } from '../teams/replies.js';

export const gameReply = {
  id: text,
  leagueId: text,
  leagueName: text,
  sport: text,
  divisionId: text,
  homeTeamId: text,
  awayTeamId: text,
  home: crestReply,
  away: crestReply,
  startsAt: time,
  endsAt: time,
  venue: text,
  status: text,
  statusReason: text,
  homeScore: number,
  awayScore: number,
  forfeitedBy: text,
  isPlayoff: bool,
  isChampionship: bool,
  version: number,
};

export const gameDetailReply = {
  ...gameReply,
  canScore: bool,
  boxScore: [{ id: text, teamId: text, ...playerReply, values: json }],
};
