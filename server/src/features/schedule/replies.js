import { bool, json, number, text, time } from '../../platform/reply.js';
import { blockedTimeReply, venueReply } from '../venues/replies.js';

export const draftSummaryReply = { id: text, status: text, version: number };

const pairingReply = { divisionId: text, homeTeamId: text, awayTeamId: text, venue: text };
const draftGameReply = { ...pairingReply, id: number, startsAt: text, isPinned: bool };

export const draftReply = {
  ...draftSummaryReply,
  progress: number,
  settings: json,
  games: [draftGameReply],
  history: [[draftGameReply]],
  remedies: [{ kind: text, gainedCount: number, settings: json, teamIds: [text] }],
};

export const planningContextReply = {
  timezone: text,
  divisions: [
    {
      id: text,
      name: text,
      leagueId: text,
      leagueName: text,
      season: text,
      gameMinutes: number,
      firstDate: text,
      lastDate: text,
      nights: [number],
      fromTime: text,
      toTime: text,
    },
  ],
  teams: [
    {
      id: text,
      name: text,
      divisionId: text,
      exclusion: text,
      memberCount: number,
      minRoster: number,
      blockedTimes: [blockedTimeReply],
    },
  ],
  linked: [[text]],
  venues: [venueReply],
  publishedGames: [{ ...pairingReply, id: text, startsAt: time, endsAt: time, status: text, isPlayoff: bool }],
  reservations: [{ title: text, venue: text, startsAt: time, endsAt: time }],
};
