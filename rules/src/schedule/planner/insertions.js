import { isAllowed } from './availability.js';
import { NONE } from './buildModel.js';
import { INFEASIBLE, getGameWeekCost, getInsertionCost } from './costs.js';

/**
 * Inserts `game` in the cheapest feasible slot of `slots`, scanning from `startIndex` and stopping at one that costs
 * at most `sufficientCost`. Returns false if none is feasible.
 */
function tryInsertCheapest({ timetable, transaction }, game, slots, startIndex = 0, sufficientCost = -INFEASIBLE) {
  let bestSlot = NONE;
  let bestCost = INFEASIBLE;
  for (let step = 0, index = startIndex; step < slots.length && bestCost > sufficientCost; step++, index++) {
    if (index === slots.length) index = 0;
    if (timetable.slotLoad[slots[index]] > 0) continue;
    const cost = getInsertionCost(timetable, game, slots[index]);
    if (cost < bestCost) {
      bestSlot = slots[index];
      bestCost = cost;
    }
  }
  return transaction.tryInsert(game, bestSlot, bestCost);
}

/** Inserts `game` in a free slot of `week`, preferring a random one that costs nothing beyond the week itself. */
export function tryInsertInWeek(search, game, week) {
  const slots = search.model.gameDivision[game].slotsByWeek[week];
  return tryInsertCheapest(
    search,
    game,
    slots,
    search.random.nextIndex(slots.length),
    getGameWeekCost(search.timetable, game, week, 0),
  );
}

export function hasFreeSlot({ model, timetable }, game, week) {
  const slots = model.gameDivision[game].slotsByWeek[week];
  for (let index = 0; index < slots.length; index++) {
    if (timetable.slotLoad[slots[index]] === 0 && isAllowed(model, game, slots[index])) return true;
  }
  return false;
}

function tryApplyPath({ transaction }, lastStep) {
  const steps = [];
  for (let step = lastStep; step; step = step.previous) steps.push(step);
  transaction.begin();
  steps.forEach(({ game }) => transaction.removeGame(game));
  const isComplete = steps.every(({ game, slot }) => transaction.tryInsert(game, slot));
  if (!isComplete) transaction.rollBack();
  return isComplete;
}

/**
 * Places `unplacedGame` by a shortest augmenting path: it takes the slot of a game that takes the slot of another, and
 * so on to a free slot. Games that a failed search reached are added to `deadEnds`, and later searches skip them.
 */
function tryAugment(search, unplacedGame, deadEnds) {
  const { model, timetable } = search;
  const displacingSteps = new Map([[unplacedGame, null]]);
  for (const [game, previous] of displacingSteps) {
    for (const slot of model.gameDivision[game].slots) {
      if (!isAllowed(model, game, slot)) continue;
      if (timetable.slotLoad[slot] === 0 && tryApplyPath(search, { game, slot, previous })) return true;
      const blocker = timetable.findBlocker(slot);
      if (blocker !== NONE && !displacingSteps.has(blocker) && !deadEnds.has(blocker))
        displacingSteps.set(blocker, { game, slot, previous });
    }
  }
  for (const game of displacingSteps.keys()) deadEnds.add(game);
  return false;
}

/** Gives each unplaced game of `games` its cheapest free slot, the earliest among equals, or else makes room for it. */
export function placeGames(search, games) {
  const deadEnds = new Set();
  for (const game of games) {
    if (search.timetable.gameSlot[game] !== NONE) continue;
    search.transaction.begin();
    if (!tryInsertCheapest(search, game, search.model.gameDivision[game].slots)) tryAugment(search, game, deadEnds);
  }
}

/** Moves each game to the earliest slot of its day that costs no more, so that no venue idles before a late game. */
export function compactDays(search, games) {
  const { model, timetable, transaction } = search;
  const getStart = game => model.slotStart[timetable.gameSlot[game]];
  const placedGames = games.filter(game => timetable.gameSlot[game] !== NONE);
  for (const game of placedGames.sort((a, b) => getStart(a) - getStart(b))) {
    const current = timetable.gameSlot[game];
    const weekSlots = model.gameDivision[game].slotsByWeek[model.slotWeek[current]];
    transaction.begin();
    transaction.removeGame(game);
    tryInsertCheapest(
      search,
      game,
      weekSlots.filter(slot => model.slotDay[slot] === model.slotDay[current]),
    );
  }
}
