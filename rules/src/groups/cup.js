import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { isFinished, resultFor, sideOf, winnerSide } from '../games/index.js';
import { dayOf } from '../time/index.js';

export const DEFAULT_CUP_POINTS = { entry: 50, win: 10, tie: 7, loss: 5, forfeit: -10, champion: 30, runnerUp: 15 };
export const POINT_KINDS = Object.keys(DEFAULT_CUP_POINTS);

const FIRST_MONTH = 8;

/** Returns the cup year of `instant`: the calendar year of the August 1 that precedes it in `zone`. */
export function getCupYear(instant, zone) {
  const [year, month] = dayOf(instant, zone).split('-').map(Number);
  return month >= FIRST_MONTH ? year : year - 1;
}

/** Formats 2026 as "2026–27". */
export const formatCupYear = year => `${year}–${String(year + 1).slice(2)}`;

function getResultKind(game, teamId) {
  const result = resultFor(game, sideOf(game, teamId));
  return game.status === 'forfeit' && result === 'loss' ? 'forfeit' : result;
}

/** Returns a team's `{ gameId, kind }` lines. A team that has only forfeited has not played, and gets none. */
function listLines(teamId, games) {
  const ownGames = games.filter(game => isFinished(game) && sideOf(game, teamId));
  const results = ownGames.map(game => ({ gameId: game.id, kind: getResultKind(game, teamId) }));
  const firstPlayed = results.find(({ kind }) => kind !== 'forfeit');
  if (!firstPlayed) return [];

  const lines = [{ gameId: firstPlayed.gameId, kind: 'entry' }, ...results];
  const final = ownGames.findLast(game => game.isChampionship);
  if (final && winnerSide(final)) {
    lines.push({ gameId: final.id, kind: getResultKind(final, teamId) === 'win' ? 'champion' : 'runnerUp' });
  }
  return lines;
}

function computeEntry(team, games, pointsTable) {
  const lines = listLines(team.id, games).map(line => ({ ...line, points: pointsTable[line.kind] }));
  const countLines = (...kinds) => lines.filter(({ kind }) => kinds.includes(kind)).length;
  return {
    teamId: team.id,
    groupId: team.groupId,
    lines,
    points: sumBy(lines, 'points'),
    wins: countLines('win'),
    losses: countLines('loss', 'forfeit'),
    ties: countLines('tie'),
    isChampion: countLines('champion') > 0,
  };
}

/**
 * Computes the cup entries of one league. `teams` are its approved `{ id, groupId }`, and `games` are in start order.
 * Returns an entry for each team that has played; `isCounted` marks the best entry of each group.
 */
export function computeCupEntries(teams, games, pointsTable) {
  const entries = teams.map(team => computeEntry(team, games, pointsTable)).filter(({ lines }) => lines.length);
  const ranked = orderBy(entries, ['points', 'isChampion', 'wins', 'teamId'], ['desc', 'desc', 'desc', 'asc']);
  const bestEntries = uniqBy(ranked, 'groupId');
  return ranked.map(entry => ({ ...entry, isCounted: bestEntries.includes(entry) }));
}
