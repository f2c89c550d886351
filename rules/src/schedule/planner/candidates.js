import { NONE } from './buildModel.js';
import { getGameWeekCost, getSoftCost, getWeekCost } from './costs.js';

/** Returns what `games` add to the timetable's cost, up to a constant for each set of games. */
export function measureCost({ transaction }, games) {
  transaction.begin();
  for (const game of games) transaction.removeGame(game);
  transaction.rollBack();
  return -transaction.costChange;
}

/** Whether moving one of `team`'s games out of `week` could improve its spread. */
function hasWeekFault(timetable, { weeks }, team, week) {
  const surplusCost = getWeekCost(timetable, team, week, -1);
  return (
    surplusCost > 0 || (surplusCost === 0 && weeks.some(otherWeek => getWeekCost(timetable, team, otherWeek, 0) < 0))
  );
}

/** Whether `team` has fewer late games than its share. */
function hasLateDeficit({ weights, lateGameCount }, { teams }, team) {
  if (weights.lateShare === 0) return false;
  const total = teams.reduce((sum, member) => sum + lateGameCount[member], 0);
  return (lateGameCount[team] + 1) * teams.length <= total;
}

/** Whether `game` is unplaced or part of a fault. Stores in `savings` what its removal saves apart from week spread. */
function assessGame({ model, timetable, savings }, game) {
  const slot = timetable.gameSlot[game];
  if (slot === NONE) return true;
  const week = model.slotWeek[slot];
  timetable.removeGame(game);
  savings[game] = Math.max(0, getSoftCost(timetable, game, slot) - getGameWeekCost(timetable, game, week, 0));
  timetable.insertGame(game, slot);

  const division = model.gameDivision[game];
  const hasFault = team => hasWeekFault(timetable, division, team, week) || hasLateDeficit(timetable, division, team);
  return savings[game] > 0 || hasFault(model.firstTeam[game]) || hasFault(model.secondTeam[game]);
}

/** Returns the games of those `divisions` that have not reached their target cost, and the costly games among them. */
export function findCandidates(search, divisions, targetCosts) {
  const canImprove = division =>
    !targetCosts.has(division) || measureCost(search, division.games) > targetCosts.get(division);
  const divisionGames = Int32Array.from(divisions.filter(canImprove).flatMap(division => division.games));
  return { divisionGames, costlyGames: divisionGames.filter(game => assessGame(search, game)) };
}
