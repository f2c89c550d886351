import range from 'lodash/range.js';
import { NONE } from './buildModel.js';

/**
 * Searches breadth-first from `source` along games from home team to away team. Returns the games on the path to the
 * first team that `isTarget` accepts, or null.
 */
function findPath(source, isTarget, listHomeGames, getOpponent) {
  const pathByTeam = new Map([[source, []]]);
  for (const [team, path] of pathByTeam) {
    if (isTarget(team)) return path;
    for (const game of listHomeGames(team)) {
      const opponent = getOpponent(game, team);
      if (!pathByTeam.has(opponent)) pathByTeam.set(opponent, [...path, game]);
    }
  }
  return null;
}

/**
 * Returns the home team of each game. A pair that meets twice hosts once each. For the other games, reversing a path
 * shifts one home game between its two ends and leaves the teams in between alone; when no such path helps, home
 * games are as even as the fixed games allow.
 */
export function assignSides({ model, gameSlot }) {
  const { firstTeam, secondTeam, teamGames, hasFixedSides, rematch } = model;
  const getOpponent = (game, team) => (firstTeam[game] === team ? secondTeam[game] : firstTeam[game]);
  const isPlaced = game => game !== NONE && gameSlot[game] !== NONE;
  const isReversible = game => isPlaced(game) && !hasFixedSides[game] && !isPlaced(rematch[game]);
  const homeTeam = firstTeam.slice();
  // Home games minus away games.
  const surplus = new Int32Array(model.teamCount);

  for (const game of range(model.gameCount).filter(isPlaced)) {
    if (!hasFixedSides[game] && isPlaced(rematch[game])) homeTeam[game] = getOpponent(game, homeTeam[rematch[game]]);
    surplus[homeTeam[game]]++;
    surplus[getOpponent(game, homeTeam[game])]--;
  }

  const listHomeGames = team => teamGames[team].filter(game => homeTeam[game] === team && isReversible(game));
  for (let hasImproved = true; hasImproved;) {
    hasImproved = false;
    for (const team of range(model.teamCount)) {
      const path = findPath(team, other => surplus[team] - surplus[other] > 2, listHomeGames, getOpponent);
      for (const game of path ?? []) {
        surplus[homeTeam[game]] -= 2;
        homeTeam[game] = getOpponent(game, homeTeam[game]);
        surplus[homeTeam[game]] += 2;
        hasImproved = true;
      }
    }
  }
  return homeTeam;
}
