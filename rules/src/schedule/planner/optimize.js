import { WEIGHTS } from '../objective.js';
import { anneal } from './anneal.js';
import { NONE } from './buildModel.js';
import { measureDivisionCost } from './candidates.js';
import { compactDays, placeGames } from './insertions.js';

/** Work is counted in the units of `anneal.js`, never in time, so that a result can be reproduced. */
export const EFFORTS = {
  quick: { soloRunCount: 1, soloWorkPerGame: 60, campusWork: 100_000 },
  default: { soloRunCount: 2, soloWorkPerGame: 750, campusWork: 2_200_000 },
  thorough: { soloRunCount: 8, soloWorkPerGame: 2000, campusWork: 28_000_000 },
};

// Between these game counts, every campus gets `campusWork`. Outside them the work is proportional to the games.
const SMALL_GAME_COUNT = 150;
const LARGE_GAME_COUNT = 1000;

// A phase's two rates are the shares of chain moves and of moves within one week.
const SOLO_PHASE = {
  weights: { ...WEIGHTS },
  startTemperature: 2,
  endTemperature: 0.25,
  chainRate: 0.4,
  sameWeekRate: 0.1,
};
// Late shares would reject most chain moves, so they are ignored until the dates have settled.
const DATES_PHASE = {
  weights: { ...WEIGHTS, lateShare: 0 },
  startTemperature: 2.5,
  endTemperature: 0.5,
  chainRate: 0.5,
  sameWeekRate: 0.02,
};
const TIMES_PHASE = {
  weights: { ...WEIGHTS },
  startTemperature: 0.9,
  endTemperature: 0.25,
  chainRate: 0.2,
  sameWeekRate: 0.2,
};

const CAMPUS_STAGES = [
  { phase: DATES_PHASE, share: 0.37 },
  { phase: TIMES_PHASE, share: 0.63 },
];
const SOLO_PROGRESS_SHARE = 0.2;

/** Plans `division` as if it had the venues to itself, records the cost it reached, and returns its games' slots. */
function planAlone(search, division, { soloRunCount, soloWorkPerGame }) {
  const { timetable } = search;
  const games = Int32Array.from(division.games);
  placeGames(search, games);
  for (let run = 0; run < soloRunCount; run++) anneal(search, games, SOLO_PHASE, soloWorkPerGame * games.length);
  search.soloCosts.set(division, measureDivisionCost(search, division));

  const placements = division.games
    .map(game => ({ game, slot: timetable.gameSlot[game] }))
    .filter(({ slot }) => slot !== NONE);
  placements.forEach(({ game }) => timetable.removeGame(game));
  return placements;
}

/**
 * Places the games of `divisions`, with one of `EFFORTS`. Most cost is forced by a division's own blocked times, so
 * each is first planned alone; the search over the whole campus then concentrates on those that cost more than that.
 */
export function optimizeTimetable(search, divisions, effort, onProgress) {
  const soloPlacements = divisions.flatMap((division, index) => {
    onProgress((SOLO_PROGRESS_SHARE * index) / divisions.length);
    return planAlone(search, division, effort);
  });
  search.transaction.begin();
  soloPlacements.forEach(({ game, slot }) => search.transaction.tryInsert(game, slot));

  const games = Int32Array.from(divisions.flatMap(division => division.games));
  const sizeFactor = Math.max(Math.min(1, games.length / SMALL_GAME_COUNT), games.length / LARGE_GAME_COUNT);
  const reportProgress = share => onProgress(SOLO_PROGRESS_SHARE + (1 - SOLO_PROGRESS_SHARE) * share);
  let finishedShare = 0;
  for (const { phase, share } of CAMPUS_STAGES) {
    placeGames(search, games);
    anneal(search, games, phase, share * sizeFactor * effort.campusWork, done =>
      reportProgress(finishedShare + done * share),
    );
    finishedShare += share;
  }
  compactDays(search, games);
}
