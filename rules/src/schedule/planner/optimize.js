import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import { anneal } from './anneal.js';
import { NONE } from './buildModel.js';
import { measureCost } from './candidates.js';
import { compactDays, placeGames } from './insertions.js';
import { CAMPUS_PHASES, SOLO_PHASE } from './phases.js';

/** Work is counted in the units of `anneal.js`, never in time, so that a result can be reproduced. */
export const EFFORTS = {
  quick: { soloRunCount: 1, soloWorkPerGame: 60, campusWork: 100_000 },
  default: { soloRunCount: 2, soloWorkPerGame: 750, campusWork: 2_200_000 },
  thorough: { soloRunCount: 8, soloWorkPerGame: 2000, campusWork: 28_000_000 },
};

// Between these game counts, every campus gets `campusWork`. Outside them the work is proportional to the games.
const SMALL_GAME_COUNT = 150;
const LARGE_GAME_COUNT = 1200;
// Beyond this much work for each game, independent attempts gain more than a longer one.
const ATTEMPT_WORK_PER_GAME = 17_000;
const SOLO_PROGRESS_SHARE = 0.2;

/** Plans `division` as if it had the venues to itself. Returns its placements, and their cost in each campus phase. */
function planAlone(search, division, { soloRunCount, soloWorkPerGame }) {
  const { timetable } = search;
  const games = Int32Array.from(division.games);
  timetable.weights = SOLO_PHASE.weights;
  placeGames(search, games);
  for (let run = 0; run < soloRunCount; run++)
    anneal(search, games, SOLO_PHASE, { work: soloWorkPerGame * games.length });

  const phaseCosts = CAMPUS_PHASES.map(({ weights }) => {
    timetable.weights = weights;
    return measureCost(search, games);
  });
  const placements = division.games
    .map(game => ({ game, slot: timetable.gameSlot[game] }))
    .filter(({ slot }) => slot !== NONE);
  placements.forEach(({ game }) => timetable.removeGame(game));
  return { division, placements, phaseCosts };
}

/**
 * Places `games`, which are those of `divisions`, in an empty timetable. Most cost is forced by a division's own
 * blocked times, so each is first planned alone; the campus phases then concentrate on those that cost more than that.
 */
function runAttempt(search, divisions, games, effort, onProgress) {
  const soloPlans = divisions.map((division, index) => {
    onProgress((SOLO_PROGRESS_SHARE * index) / divisions.length);
    return planAlone(search, division, effort);
  });
  search.transaction.begin();
  soloPlans.flatMap(plan => plan.placements).forEach(({ game, slot }) => search.transaction.tryInsert(game, slot));

  let finishedShare = 0;
  CAMPUS_PHASES.forEach((phase, index) => {
    placeGames(search, games);
    anneal(search, games, phase, {
      work: phase.share * effort.campusWork,
      targetCosts: new Map(phase.usesSoloCosts ? soloPlans.map(plan => [plan.division, plan.phaseCosts[index]]) : []),
      onProgress: share =>
        onProgress(SOLO_PROGRESS_SHARE + (1 - SOLO_PROGRESS_SHARE) * (finishedShare + share * phase.share)),
    });
    finishedShare += phase.share;
  });
}

/** Leaves the timetable with the best placement of the games of `divisions` that one of `EFFORTS` finds. */
export function optimizeTimetable(search, divisions, effort, onProgress) {
  const { timetable } = search;
  const games = Int32Array.from(divisions.flatMap(division => division.games));
  if (!games.length) return;

  const work =
    effort.campusWork * Math.max(Math.min(1, games.length / SMALL_GAME_COUNT), games.length / LARGE_GAME_COUNT);
  const attemptCount = Math.max(1, Math.floor(work / (ATTEMPT_WORK_PER_GAME * games.length)));
  const attemptEffort = {
    ...effort,
    soloRunCount: Math.ceil(effort.soloRunCount / attemptCount),
    campusWork: work / attemptCount,
  };
  const attempts = range(attemptCount).map(index => {
    runAttempt(search, divisions, games, attemptEffort, share => onProgress((index + share) / attemptCount));
    const attempt = { cost: measureCost(search, games), slots: games.map(game => timetable.gameSlot[game]) };
    timetable.restoreSlots(
      games,
      games.map(() => NONE),
      games.length,
    );
    return attempt;
  });
  timetable.restoreSlots(games, minBy(attempts, 'cost').slots, games.length);
  compactDays(search, games);
}
