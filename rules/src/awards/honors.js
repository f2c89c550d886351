import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { averageOf } from '../stats/index.js';
import { hasPlayed } from './lines.js';

export const HONORS = {
  mostValuable: { icon: 'star-four-points', tier: 'gold' },
  topScorer: { icon: 'target', tier: 'gold' },
  sportsmanship: { icon: 'handshake', tier: 'gold' },
  runnerUp: { icon: 'podium-silver', tier: 'silver' },
};

function summarizePlayer(lines) {
  const ratings = lines.map(line => line.sportsmanship).filter(rating => rating !== null);
  return {
    userId: lines[0].userId,
    teamId: lines.at(-1).teamId,
    points: sumBy(lines, 'points'),
    fantasy: round(sumBy(lines, 'fantasy'), 1),
    ratedGameCount: ratings.length,
    sportsmanship: round(averageOf(ratings) ?? 0, 2),
  };
}

function findLeaders(code, players, field) {
  const value = max(players.map(player => player[field]));
  return players
    .filter(player => value > 0 && player[field] === value)
    .map(({ userId, teamId }) => ({ code, userId, teamId, value }));
}

/**
 * A league's honors, as `{ code, userId, teamId, value }`, from all of its lines, oldest first. Ties share an honor.
 * Sportsmanship requires at least half as many rated games as the most-rated player, and compares to two decimals.
 */
export function computeHonors(lines) {
  const players = Object.values(groupBy(lines.filter(hasPlayed), 'userId')).map(summarizePlayer);
  const minRatedGames = max(players.map(player => player.ratedGameCount)) / 2;
  const ratedPlayers = players.filter(player => player.ratedGameCount >= minRatedGames);
  const runnerUpLines = lines.filter(line => line.isChampionship && line.onRoster && line.opponentResult === 'win');
  return [
    ...findLeaders('mostValuable', players, 'fantasy'),
    ...findLeaders('topScorer', players, 'points'),
    ...findLeaders('sportsmanship', ratedPlayers, 'sportsmanship'),
    ...uniqBy(runnerUpLines, 'userId').map(({ userId, teamId }) => ({ code: 'runnerUp', userId, teamId, value: null })),
  ];
}
