import { bool, json, number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { awardReply } from '../awards/replies.js';
import { crestReply } from '../teams/replies.js';

const recordReply = { games: number, wins: number, losses: number, ties: number };
const totalsReply = { ...recordReply, points: number, sportsmanshipAvg: number };

export const cardReply = {
  ...playerReply,
  ...totalsReply,
  sports: [text],
  xp: number,
  xpSources: json,
  tags: [{ code: text, value: number, threshold: number, sport: text, stat: text }],
  trophyCount: number,
  achievementCount: number,
  playerOfGameCount: number,
};

export const gameLogReply = {
  gameId: text,
  sport: text,
  startsAt: time,
  status: text,
  result: text,
  teamScore: number,
  opponentScore: number,
  opponentName: text,
  opponentColor: text,
  isPlayoff: bool,
  isPlayerOfGame: bool,
  countedValues: json,
  fantasy: number,
};

const sportSummaryReply = {
  ...totalsReply,
  metrics: [
    { key: text, total: number, average: number, rank: number, high: { value: number, gameId: text, startsAt: time } },
  ],
};

export const sportStatsReply = {
  ...sportSummaryReply,
  recentGames: [gameLogReply],
  seasons: [{ season: text, ...sportSummaryReply }],
};

export const comparisonReply = {
  cards: [cardReply],
  together: recordReply,
  against: recordReply,
  sharedSports: [{ sport: text, summaries: [sportSummaryReply] }],
};

export const recapReply = {
  season: text,
  seasons: [text],
  isComplete: bool,
  ...totalsReply,
  sports: [text],
  bestGame: gameLogReply,
  teams: [{ ...crestReply, leagueName: text }],
  awards: [awardReply],
};

export const activityReply = { id: text, type: text, occurredAt: time, details: json };
