import { NONE } from './buildModel.js';
import { findCandidates } from './candidates.js';
import { tryChainSwap } from './chainMove.js';
import { tryMoveLinkedGame } from './linkedMove.js';
import { trySwap } from './swapMove.js';

/** A move costs one unit of work, and this many more for each game that it touches, so work tracks time closely. */
const WORK_PER_TOUCHED_GAME = 4;
/** The work for each game between two updates of the temperature and of the candidates. */
const BATCH_WORK_PER_GAME = 30;
// The shares of moves that start from a costly game, and from any game of a division that can improve.
const COSTLY_GAME_RATE = 0.25;
const DIVISION_GAME_RATE = 0.25;
// Other moves start from any game. They are kept cooler, so that they circulate free slots but spoil little.
const BACKGROUND_TEMPERATURE = 0.3;
const LATE_TARGET_RATE = 0.7;

/** Late slots are few, so without a bias the search would miss schedules in which every team has several late games. */
function getSameWeekTargets({ model, random }, game, slot) {
  const { slotsByWeek, lateSlotsByWeek } = model.gameDivision[game];
  const week = model.slotWeek[slot];
  const prefersLate =
    !model.slotIsLate[slot] && lateSlotsByWeek[week].length > 0 && random.nextFloat() < LATE_TARGET_RATE;
  return prefersLate ? lateSlotsByWeek[week] : slotsByWeek[week];
}

function tryRandomMove(search, game, { chainRate, sameWeekRate }, maxWeekCost) {
  const { model, timetable, random } = search;
  const { slots, weeks } = model.gameDivision[game];
  const slot = timetable.gameSlot[game];
  const draw = slot === NONE ? 1 : random.nextFloat();
  if (draw < chainRate) return tryChainSwap(search, game, random.pickItem(weeks), maxWeekCost);
  const targets = draw < chainRate + sameWeekRate ? getSameWeekTargets(search, game, slot) : slots;
  return trySwap(search, game, random.pickItem(targets), maxWeekCost);
}

/** Tries one move under the Metropolis rule, and returns the change in cost. */
function makeMove(search, game, phase, temperature, saving) {
  const { transaction, random } = search;
  // Drawing the acceptance threshold first lets a move give up before it changes anything.
  const threshold = (-temperature * Math.log(1 - random.nextFloat())) | 0;
  transaction.begin();
  if (tryRandomMove(search, game, phase, threshold + saving)) {
    if (transaction.costChange <= threshold) return transaction.costChange;
    const isOneOverlapAway = transaction.costChange - phase.weights.linkedOverlap <= threshold;
    if (isOneOverlapAway && tryMoveLinkedGame(search) && transaction.costChange <= threshold)
      return transaction.costChange;
  }
  transaction.rollBack();
  return 0;
}

function runBatch(search, games, { costlyGames, divisionGames }, phase, temperature) {
  const { transaction, random, savings } = search;
  let costChange = 0;
  for (
    let work = 0;
    work < BATCH_WORK_PER_GAME * games.length;
    work += 1 + WORK_PER_TOUCHED_GAME * transaction.length
  ) {
    const draw = random.nextFloat();
    if (draw < COSTLY_GAME_RATE + DIVISION_GAME_RATE) {
      const game = random.pickItem(draw < COSTLY_GAME_RATE ? costlyGames : divisionGames);
      costChange += makeMove(search, game, phase, temperature, savings[game]);
    } else {
      costChange += makeMove(search, random.pickItem(games), phase, Math.min(temperature, BACKGROUND_TEMPERATURE), 0);
    }
  }
  return costChange;
}

/**
 * Runs one `phase` of simulated annealing over `games` for `work` units, or until nothing can improve, and leaves the
 * timetable in the best state seen. `games` must include every placed game that may move. A division that has reached
 * its entry in `targetCosts` gets only background moves.
 */
export function anneal(search, games, phase, { work, targetCosts = new Map(), onProgress }) {
  const { model, timetable } = search;
  const divisions = [...new Set(Array.from(games, game => model.gameDivision[game]))];
  const batchCount = Math.ceil(work / (BATCH_WORK_PER_GAME * games.length));
  const copySlots = () => games.map(game => timetable.gameSlot[game]);
  let bestSlots = copySlots();
  let costAboveBest = 0;

  timetable.weights = phase.weights;
  for (let batch = 0; batch < batchCount; batch++) {
    const candidates = findCandidates(search, divisions, targetCosts);
    if (!candidates.costlyGames.length) break;
    const temperature =
      phase.startTemperature * (phase.endTemperature / phase.startTemperature) ** (batch / batchCount);
    costAboveBest += runBatch(search, games, candidates, phase, temperature);
    if (costAboveBest <= 0) [bestSlots, costAboveBest] = [copySlots(), 0];
    onProgress?.((batch + 1) / batchCount);
  }
  timetable.restoreSlots(games, bestSlots, games.length);
}
