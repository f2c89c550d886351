import { getShareDeviation } from '../objective.js';
import { NONE } from './buildModel.js';
import { isAllowed } from './availability.js';

/** The insertion cost of a slot that breaks a hard constraint. */
export const INFEASIBLE = 100_000_000;
/** Outweighs the soft cost of any one move, so the search never leaves a game out for the sake of fairness. */
export const UNPLACED_COST = 10_000;

/** Returns the cost of raising `team`'s game count in `week` by one, from its current count plus `offset`. */
export function getWeekCost(timetable, team, week, offset) {
  const { weekCount, weekMinimum, weekMaximum } = timetable.model;
  const index = team * weekCount + week;
  const count = timetable.weekGameCount[index] + offset;
  if (count < weekMinimum[index]) return -timetable.weights.weekSpread;
  return count < weekMaximum[index] ? 0 : timetable.weights.weekSpread;
}

/** Returns the sum of `getWeekCost` over the two teams of `game`. */
export function getGameWeekCost(timetable, game, week, offset) {
  const { firstTeam, secondTeam } = timetable.model;
  return getWeekCost(timetable, firstTeam[game], week, offset) + getWeekCost(timetable, secondTeam[game], week, offset);
}

/** Returns the change in week spread cost if `game` moved from `fromWeek` to `toWeek`. */
export function getWeekShiftCost(timetable, game, fromWeek, toWeek) {
  if (fromWeek === toWeek) return 0;
  return getGameWeekCost(timetable, game, toWeek, 0) - getGameWeekCost(timetable, game, fromWeek, -1);
}

function getTeamCost(timetable, team, slot) {
  const { model, weights, dayHead } = timetable;
  const dayIndex = team * model.dayCount + model.slotDay[slot];
  let cost = getWeekCost(timetable, team, model.slotWeek[slot], 0);
  if (dayHead[dayIndex] !== NONE) cost += weights.sameDay;
  else {
    if (dayHead[dayIndex - 1] !== NONE) cost += weights.consecutiveDays;
    if (dayHead[dayIndex + 1] !== NONE) cost += weights.consecutiveDays;
  }
  const links = model.teamLinks[team];
  for (let index = 0; index < links.length; index++)
    cost += weights.linkedOverlap * timetable.countOverlaps(links[index], slot);
  return cost;
}

/** Returns the change in `division`'s late share cost if teams `first` and `second` each gained a late game. */
function getLateCost({ model, weights, lateGameCount }, division, first, second) {
  const { teams } = model.divisions[division];
  let total = 0;
  for (let index = 0; index < teams.length; index++) total += lateGameCount[teams[index]];
  const oldShare = total / teams.length;
  const newShare = (total + 2) / teams.length;
  let deviation = 0;
  for (let index = 0; index < teams.length; index++) {
    const team = teams[index];
    const newCount = lateGameCount[team] + (team === first || team === second ? 1 : 0);
    deviation += getShareDeviation(newCount, newShare) - getShareDeviation(lateGameCount[team], oldShare);
  }
  return (weights.lateShare * deviation) | 0;
}

/** Returns the soft cost that the unplaced `game` would add in `slot`. */
export function getSoftCost(timetable, game, slot) {
  const { firstTeam, secondTeam, teamDivision, divisions, slotIsLate, slotStart, rematch } = timetable.model;
  const first = firstTeam[game];
  const second = secondTeam[game];
  const division = teamDivision[first];
  let cost = getTeamCost(timetable, first, slot) + getTeamCost(timetable, second, slot);
  if (timetable.weights.lateShare > 0 && slotIsLate[slot]) cost += getLateCost(timetable, division, first, second);
  if (rematch[game] !== NONE && timetable.gameSlot[rematch[game]] !== NONE) {
    const gapMinutes = Math.abs(slotStart[slot] - slotStart[timetable.gameSlot[rematch[game]]]);
    if (gapMinutes < divisions[division].rematchGapMinutes) cost += timetable.weights.earlyRematch;
  }
  return cost;
}

/** As `getSoftCost`, but returns INFEASIBLE if the slot is taken or not allowed, or if either team plays then. */
export function getInsertionCost(timetable, game, slot) {
  const { model } = timetable;
  if (timetable.slotLoad[slot] > 0 || !isAllowed(model, game, slot)) return INFEASIBLE;
  const overlapCount =
    timetable.countOverlaps(model.firstTeam[game], slot) + timetable.countOverlaps(model.secondTeam[game], slot);
  return overlapCount > 0 ? INFEASIBLE : getSoftCost(timetable, game, slot);
}
