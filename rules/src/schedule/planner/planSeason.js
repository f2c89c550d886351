import { WEIGHTS } from '../objective.js';
import { Random } from './Random.js';
import { Timetable } from './Timetable.js';
import { Transaction } from './Transaction.js';
import { anneal } from './anneal.js';
import { assignSides } from './assignSides.js';
import { NONE, buildModel } from './buildModel.js';
import { compactDays, placeGames } from './insertions.js';

const EFFORT_FACTORS = { quick: 0.04, default: 1, thorough: 10 };
const DEFAULT_WORK = 3_000_000;
// Between these game counts, every instance gets the same work. Outside them it is proportional to the games.
const SMALL_GAME_COUNT = 150;
const LARGE_GAME_COUNT = 1000;

const PHASES = [
  {
    share: 0.5,
    weights: { ...WEIGHTS, lateShare: 0 },
    startTemperature: 1.5,
    endTemperature: 0.3,
    chainRate: 0.5,
    sameWeekRate: 0.02,
  },
  {
    share: 0.5,
    weights: { ...WEIGHTS },
    startTemperature: 0.6,
    endTemperature: 0.2,
    chainRate: 0.25,
    sameWeekRate: 0.2,
  },
];

function getWork(effort, gameCount) {
  if (!Object.hasOwn(EFFORT_FACTORS, effort))
    throw new RangeError(`effort must be one of ${Object.keys(EFFORT_FACTORS).join(', ')}, but is ${effort}`);
  const sizeFactor = Math.max(Math.min(1, gameCount / SMALL_GAME_COUNT), gameCount / LARGE_GAME_COUNT);
  return DEFAULT_WORK * EFFORT_FACTORS[effort] * sizeFactor;
}

function formatSchedule(instance, timetable, games) {
  const { firstTeam, secondTeam } = timetable.model;
  const homeTeam = assignSides(timetable);
  const schedule = { games: [], unplaced: [] };
  for (const game of games) {
    const awayTeam = homeTeam[game] === firstTeam[game] ? secondTeam[game] : firstTeam[game];
    const pair = { home: instance.teams[homeTeam[game]].id, away: instance.teams[awayTeam].id };
    const slot = timetable.gameSlot[game];
    if (slot === NONE) schedule.unplaced.push(pair);
    else schedule.games.push({ ...pair, slot: instance.slots[slot].id });
  }
  return schedule;
}

/**
 * Schedules every division's games in shared slots. It never breaks a hard constraint, places as many games as it
 * can, and then minimizes the costs of `objective.js`. The result depends only on `instance`, `seed` and `effort`.
 *
 *   instance = { timezone, slots: [{ id, venue, startsAt, minutes }], teams: [{ id, unavailable }],
 *                divisions: [{ id, teams, slots, meetings?, gameCap?, pairs?, hasFixedSides? }],
 *                linked: [[team, team]], fixed?: [{ home, away, slot }] }
 *
 * A division plays `meetings` round robins, with at most `gameCap` games a team; `fixed` games count toward both.
 * Alternatively `pairs` lists exactly the games to place, home team first if `hasFixedSides`.
 * `effort` is 'quick', 'default' or 'thorough', and `onProgress` receives a share from 0 to 1.
 * Returns `{ games: [{ home, away, slot }], unplaced: [{ home, away }] }`, without the fixed games.
 */
export function planSeason(instance, { seed = 1, effort = 'default', onProgress = () => {} } = {}) {
  const model = buildModel(instance);
  const timetable = new Timetable(model);
  const search = { model, timetable, transaction: new Transaction(timetable), random: new Random(seed) };
  const requiredGames = model.divisions.flatMap(division => division.games);
  const games = Int32Array.from(requiredGames).filter(game => model.gameDivision[game].slots.length > 0);
  const work = getWork(effort, games.length);

  let finishedShare = 0;
  for (const phase of PHASES) {
    placeGames(search, games);
    anneal(search, games, phase, work * phase.share, share => onProgress(finishedShare + share * phase.share));
    finishedShare += phase.share;
  }
  compactDays(search, games);
  onProgress(1);
  return formatSchedule(instance, timetable, requiredGames);
}
