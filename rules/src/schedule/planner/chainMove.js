import { isAllowed } from './availability.js';
import { NONE } from './buildModel.js';
import { getWeekCost, getWeekShiftCost } from './costs.js';
import { hasFreeSlot, tryInsertInWeek } from './insertions.js';

/** The probability that a chain ends at a team that can absorb the shift at no cost. */
const STOP_PROBABILITY = 0.7;
const CLOSED_CYCLE = 1_000_000;

/** Returns a random movable game of `team` in `week` that is not in the chain yet, or NONE. */
function findGameInWeek({ model, timetable, transaction, random }, team, week) {
  const games = model.teamGames[team];
  for (let step = 0, index = random.nextIndex(games.length); step < games.length; step++, index++) {
    if (index === games.length) index = 0;
    const game = games[index];
    const slot = timetable.gameSlot[game];
    if (
      slot !== NONE &&
      model.slotWeek[slot] === week &&
      !transaction.isRecorded[game] &&
      model.fixedSlot[game] === NONE
    )
      return game;
  }
  return NONE;
}

/**
 * `team` has a game that moves from `fromWeek` to `toWeek`. Records one of its games that moves the other way, and
 * continues with that game's opponent. Returns the week spread cost at the chain's end, or CLOSED_CYCLE.
 */
function extendChain(search, team, fromWeek, toWeek, closingTeam) {
  const { model, timetable, transaction, random } = search;
  if (team === closingTeam && transaction.length % 2 === 0) return CLOSED_CYCLE;
  const cost = getWeekCost(timetable, team, toWeek, 0) - getWeekCost(timetable, team, fromWeek, -1);
  if (cost < 0 || (cost === 0 && random.nextFloat() < STOP_PROBABILITY)) return cost;
  const game = findGameInWeek(search, team, toWeek);
  if (game === NONE || !model.isWeekAllowed[game * model.weekCount + fromWeek]) return cost;
  transaction.recordGame(game);
  const opponent = model.firstTeam[game] === team ? model.secondTeam[game] : model.firstTeam[game];
  return extendChain(search, opponent, toWeek, fromWeek, closingTeam);
}

/** Inserts `game` in `week` in place of another game, which goes to a free slot in `week` or `otherWeek`. */
function tryDisplace(search, game, week, otherWeek, maxWeekCost) {
  const { model, timetable, transaction, random } = search;
  const slots = model.gameDivision[game].slotsByWeek[week];
  for (let step = 0, index = random.nextIndex(slots.length); step < slots.length; step++, index++) {
    if (index === slots.length) index = 0;
    const blocker = isAllowed(model, game, slots[index]) ? timetable.findBlocker(slots[index]) : NONE;
    if (blocker === NONE) continue;
    const canStay = hasFreeSlot(search, blocker, week);
    if (
      canStay ||
      (getWeekShiftCost(timetable, blocker, week, otherWeek) <= maxWeekCost && hasFreeSlot(search, blocker, otherWeek))
    ) {
      transaction.removeGame(blocker);
      return transaction.tryInsert(game, slots[index]) && tryInsertInWeek(search, blocker, canStay ? week : otherWeek);
    }
  }
  return false;
}

/**
 * A Kempe chain move: exchanges an alternating path of one division's games between the week of `game` and
 * `targetWeek`, so that only the teams at its ends change their weekly counts. Returns false as `trySwap` does.
 */
export function tryChainSwap(search, game, targetWeek, maxWeekCost) {
  const { model, timetable, transaction } = search;
  const sourceWeek = model.slotWeek[timetable.gameSlot[game]];
  if (sourceWeek === targetWeek || !model.isWeekAllowed[game * model.weekCount + targetWeek]) return false;

  transaction.recordGame(game);
  const firstEndCost = extendChain(search, model.firstTeam[game], sourceWeek, targetWeek, model.secondTeam[game]);
  const weekCost =
    firstEndCost === CLOSED_CYCLE
      ? 0
      : firstEndCost + extendChain(search, model.secondTeam[game], sourceWeek, targetWeek, NONE);
  if (weekCost > maxWeekCost) return false;

  const chainLength = transaction.length;
  for (let index = 0; index < chainLength; index++) transaction.removeGame(transaction.games[index]);
  for (let index = 0; index < chainLength; index++) {
    const member = transaction.games[index];
    const fromWeek = model.slotWeek[transaction.originalSlots[index]];
    const toWeek = fromWeek === sourceWeek ? targetWeek : sourceWeek;
    if (
      !tryInsertInWeek(search, member, toWeek) &&
      !tryDisplace(search, member, toWeek, fromWeek, maxWeekCost - weekCost)
    )
      return false;
  }
  return true;
}
