import { NONE } from './buildModel.js';
import { tryChainSwap } from './chainMove.js';
import { getGameWeekCost, getSoftCost, getWeekCost } from './costs.js';
import { trySwap } from './swapMove.js';

/** A move costs one unit of work, and this many more for each game that it touches, so work tracks time closely. */
const WORK_PER_TOUCHED_GAME = 4;
/** The work for each game between two updates of the temperature and of the candidates. */
const BATCH_WORK_PER_GAME = 30;
const COSTLY_GAME_RATE = 0.35;
const COSTLY_DIVISION_RATE = 0.35;

/** Whether moving one of `team`'s games out of `week` could improve its spread. */
function hasWeekFault(timetable, team, week) {
  const surplusCost = getWeekCost(timetable, team, week, -1);
  if (surplusCost !== 0) return surplusCost > 0;
  const { divisions, teamDivision } = timetable.model;
  return divisions[teamDivision[team]].weeks.some(otherWeek => getWeekCost(timetable, team, otherWeek, 0) < 0);
}

/**
 * Returns the pools from which moves start: the games that cost something, and all games of their divisions.
 * `savings[game]` is what removing a game would save apart from week spread.
 */
function findCandidates({ model, timetable }, games) {
  const savings = new Int32Array(model.gameCount);
  const costlyGames = games.filter(game => {
    const slot = timetable.gameSlot[game];
    if (slot === NONE) return true;
    const week = model.slotWeek[slot];
    timetable.removeGame(game);
    savings[game] = Math.max(0, getSoftCost(timetable, game, slot) - getGameWeekCost(timetable, game, week, 0));
    timetable.insertGame(game, slot);
    return (
      savings[game] > 0 ||
      hasFault(timetable, model.firstTeam[game], week) ||
      hasFault(timetable, model.secondTeam[game], week)
    );
  });
  const costlyDivisions = new Set(Array.from(costlyGames, game => model.gameDivision[game]));
  return {
    games,
    costlyGames,
    divisionGames: games.filter(game => costlyDivisions.has(model.gameDivision[game])),
    savings,
  };
}

/** Whether `team` has fewer late games than its share. */
function hasLateDeficit({ model, weights, lateGameCount }, team) {
  if (weights.lateShare === 0) return false;
  const { teams } = model.divisions[model.teamDivision[team]];
  let total = 0;
  for (let index = 0; index < teams.length; index++) total += lateGameCount[teams[index]];
  return (lateGameCount[team] + 1) * teams.length <= total;
}

const hasFault = (timetable, team, week) => hasWeekFault(timetable, team, week) || hasLateDeficit(timetable, team);

function pickGame(random, { games, costlyGames, divisionGames }) {
  const draw = random.nextFloat();
  if (draw < COSTLY_GAME_RATE) return random.pickItem(costlyGames);
  return random.pickItem(draw < COSTLY_GAME_RATE + COSTLY_DIVISION_RATE ? divisionGames : games);
}

function tryRandomMove(search, game, { chainRate, sameWeekRate }, maxWeekCost) {
  const { model, timetable, random } = search;
  const { slots, slotsByWeek, weeks } = model.gameDivision[game];
  const slot = timetable.gameSlot[game];
  const draw = slot === NONE ? 1 : random.nextFloat();
  if (draw < chainRate) return tryChainSwap(search, game, random.pickItem(weeks), maxWeekCost);
  const targets = draw < chainRate + sameWeekRate ? slotsByWeek[model.slotWeek[slot]] : slots;
  return trySwap(search, game, random.pickItem(targets), maxWeekCost);
}

/** Makes Metropolis moves for `work` units, and returns the total change in cost. */
function runBatch(search, candidates, phase, temperature, work) {
  const { transaction, random } = search;
  let costChange = 0;
  for (let done = 0; done < work; done += 1 + WORK_PER_TOUCHED_GAME * transaction.length) {
    const game = pickGame(random, candidates);
    // Drawing the acceptance threshold first lets a move give up before it changes anything.
    const threshold = (-temperature * Math.log(1 - random.nextFloat())) | 0;
    transaction.begin();
    const isComplete = tryRandomMove(search, game, phase, threshold + candidates.savings[game]);
    if (isComplete && transaction.costChange <= threshold) costChange += transaction.costChange;
    else transaction.rollBack();
  }
  return costChange;
}

/**
 * Runs one `phase` of simulated annealing over `games` for `work` units, or until nothing costs anything, and leaves
 * the timetable in the best state seen. `onProgress` receives the finished share of the phase.
 */
export function anneal(search, games, phase, work, onProgress) {
  const { timetable } = search;
  const batchWork = BATCH_WORK_PER_GAME * games.length;
  const batchCount = Math.ceil(work / batchWork);
  const copySlots = () => games.map(game => timetable.gameSlot[game]);
  let bestSlots = copySlots();
  let costAboveBest = 0;

  timetable.weights = phase.weights;
  for (let batch = 0; batch < batchCount; batch++) {
    const candidates = findCandidates(search, games);
    if (!candidates.costlyGames.length) break;
    const temperature =
      phase.startTemperature * (phase.endTemperature / phase.startTemperature) ** (batch / batchCount);
    costAboveBest += runBatch(search, candidates, phase, temperature, batchWork);
    if (costAboveBest <= 0) [bestSlots, costAboveBest] = [copySlots(), 0];
    onProgress((batch + 1) / batchCount);
  }
  timetable.restoreSlots(games, bestSlots, games.length);
}
