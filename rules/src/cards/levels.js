import sum from 'lodash/sum.js';
import uniqBy from 'lodash/uniqBy.js';
import { hasPlayed, isChampionshipWin, isFairPlay, isWin } from '../awards/lines.js';

/** Experience for each event. A loss with a fair-play rating is worth as much as a win without one. */
export const XP_BY_SOURCE = { games: 20, fairGames: 10, wins: 10, playerOfGame: 15, championships: 100, classes: 10 };

const XP_STEP = 20;
const MIN_LEVEL_BY_RANK = { rookie: 1, starter: 3, veteran: 6, allStar: 9, franchise: 13, legend: 17 };

/** The number of events in `history` for each key of `XP_BY_SOURCE`. */
export const countXpSources = ({ lines, counts }) => ({
  games: lines.filter(hasPlayed).length,
  fairGames: lines.filter(isFairPlay).length,
  wins: lines.filter(isWin).length,
  playerOfGame: lines.filter(line => line.isPlayerOfGame).length,
  championships: uniqBy(lines.filter(isChampionshipWin), 'leagueId').length,
  classes: counts.classes ?? 0,
});

export const computeXp = sourceCounts =>
  sum(Object.entries(XP_BY_SOURCE).map(([source, xp]) => xp * sourceCounts[source]));

const getMinXp = level => XP_STEP * level * (level - 1);

/** The level that `xp` reaches, its rank key, and the range `minXp <= xp < nextXp` that it covers. */
export function getLevel(xp) {
  let level = 1;
  while (getMinXp(level + 1) <= xp) level += 1;
  const rank = Object.keys(MIN_LEVEL_BY_RANK).findLast(key => MIN_LEVEL_BY_RANK[key] <= level);
  return { level, rank, minXp: getMinXp(level), nextXp: getMinXp(level + 1) };
}
