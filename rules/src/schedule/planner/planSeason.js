import { Random } from './Random.js';
import { Timetable } from './Timetable.js';
import { Transaction } from './Transaction.js';
import { assignSides } from './assignSides.js';
import { NONE, buildModel } from './buildModel.js';
import { EFFORTS, optimizeTimetable } from './optimize.js';

function formatSchedule(instance, timetable) {
  const { divisions, firstTeam, secondTeam } = timetable.model;
  const homeTeam = assignSides(timetable);
  const schedule = { games: [], unplaced: [] };
  for (const game of divisions.flatMap(division => division.games)) {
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
  if (!Object.keys(EFFORTS).includes(effort)) {
    throw new RangeError(`effort must be one of ${Object.keys(EFFORTS).join(', ')}, but is ${effort}`);
  }
  const model = buildModel(instance);
  const timetable = new Timetable(model);
  const search = {
    model,
    timetable,
    transaction: new Transaction(timetable),
    random: new Random(seed),
    savings: new Int32Array(model.gameCount),
  };
  const divisions = model.divisions.filter(({ slots, games }) => slots.length > 0 && games.length > 0);
  optimizeTimetable(search, divisions, EFFORTS[effort], onProgress);
  onProgress(1);
  return formatSchedule(instance, timetable);
}
