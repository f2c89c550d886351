import { isAllowed } from './availability.js';
import { NONE } from './buildModel.js';
import { getWeekShiftCost } from './costs.js';
import { hasFreeSlot, tryInsertInWeek } from './insertions.js';

function tryTakeSlot({ transaction }, game, slot, blocker) {
  transaction.removeGame(game);
  if (blocker !== NONE) transaction.removeGame(blocker);
  return transaction.tryInsert(game, slot);
}

/** Returns a random week with a free slot to which the placed `game` can shift for at most `maxWeekCost`, or NONE. */
function findFreeWeek(search, game, maxWeekCost) {
  const { model, timetable, random } = search;
  const { weeks } = model.gameDivision[game];
  const currentWeek = model.slotWeek[timetable.gameSlot[game]];
  for (let step = 0, index = random.nextIndex(weeks.length); step < weeks.length; step++, index++) {
    if (index === weeks.length) index = 0;
    const week = weeks[index];
    if (getWeekShiftCost(timetable, game, currentWeek, week) <= maxWeekCost && hasFreeSlot(search, game, week))
      return week;
  }
  return NONE;
}

/**
 * Moves `game` to `target`. A game that is in the way takes the vacated slot, or else a free one. Returns false if the
 * move is infeasible, or if its week spread cost alone exceeds `maxWeekCost`, which is far cheaper to test.
 */
export function trySwap(search, game, target, maxWeekCost) {
  const { model, timetable, transaction, random } = search;
  const source = timetable.gameSlot[game];
  if (target === source || !isAllowed(model, game, target)) return false;
  const blocker = timetable.findBlocker(target);
  if (blocker === NONE && timetable.slotLoad[target] > 0) return false;

  if (source === NONE) {
    if (!tryTakeSlot(search, game, target, blocker)) return false;
    // The move is complete even if `blocker` stays out, since the number of unplaced games is then unchanged.
    if (blocker !== NONE) tryInsertInWeek(search, blocker, random.pickItem(model.gameDivision[blocker].weeks));
    return true;
  }

  const sourceWeek = model.slotWeek[source];
  const targetWeek = model.slotWeek[target];
  const remainingCost = maxWeekCost - getWeekShiftCost(timetable, game, sourceWeek, targetWeek);
  if (blocker === NONE || blocker === game) return remainingCost >= 0 && tryTakeSlot(search, game, target, NONE);
  if (
    isAllowed(model, blocker, source) &&
    getWeekShiftCost(timetable, blocker, targetWeek, sourceWeek) <= remainingCost
  ) {
    return tryTakeSlot(search, game, target, blocker) && transaction.tryInsert(blocker, source);
  }
  const freeWeek = remainingCost >= 0 ? findFreeWeek(search, blocker, remainingCost) : NONE;
  return freeWeek !== NONE && tryTakeSlot(search, game, target, blocker) && tryInsertInWeek(search, blocker, freeWeek);
}
