import { NONE } from './buildModel.js';
import { tryInsertInWeek } from './insertions.js';
import { trySwap } from './swapMove.js';

/** The probability that the linked game tries a random slot of its week, rather than the cheapest free one. */
const SWAP_PROBABILITY = 0.5;

/** Returns a movable game that overlaps `slot` and belongs to a team linked to `team`, or NONE. */
function findLinkedGame({ model, timetable }, team, slot) {
  for (const linkedTeam of model.teamLinks[team]) {
    if (timetable.countOverlaps(linkedTeam, slot) === 0) continue;
    for (const game of model.teamGames[linkedTeam]) {
      const otherSlot = timetable.gameSlot[game];
      if (otherSlot === NONE || model.fixedSlot[game] !== NONE) continue;
      if (model.slotStart[otherSlot] < model.slotEnd[slot] && model.slotStart[slot] < model.slotEnd[otherSlot])
        return game;
    }
  }
  return NONE;
}

/**
 * Extends a move that has made two linked teams overlap, by moving the other team's game within its week. Without
 * this, a game that costs nothing where it is would keep a better schedule out of reach. Returns false if infeasible.
 */
export function tryMoveLinkedGame(search) {
  const { model, timetable, transaction, random } = search;
  let linkedGame = NONE;
  for (let index = 0; index < transaction.length && linkedGame === NONE; index++) {
    const game = transaction.games[index];
    const slot = timetable.gameSlot[game];
    if (slot === NONE) continue;
    linkedGame = findLinkedGame(search, model.firstTeam[game], slot);
    if (linkedGame === NONE) linkedGame = findLinkedGame(search, model.secondTeam[game], slot);
  }
  if (linkedGame === NONE) return false;

  const week = model.slotWeek[timetable.gameSlot[linkedGame]];
  if (random.nextFloat() < SWAP_PROBABILITY)
    return trySwap(search, linkedGame, random.pickItem(model.gameDivision[linkedGame].slotsByWeek[week]), 0);
  transaction.removeGame(linkedGame);
  return tryInsertInWeek(search, linkedGame, week);
}
