import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import { SIDES, isFinished, otherSide, resultFor, winnerSide } from '../games/index.js';
import { flag, record } from '../validation/index.js';

export const FEED_KINDS = ['result', 'upset', 'streak', 'title', 'unlock'];
export const MIN_WIN_STREAK = 3;

const UPSET_MIN_GAMES = 3;
const UPSET_MIN_PERCENTAGE_GAP = 40;
const WIN_PERCENTAGES = { win: 100, tie: 50, loss: 0 };

export const cheerSchema = record({ isCheered: flag().required() });

const computeWinPercentage = results => sumBy(results, result => WIN_PERCENTAGES[result]) / results.length;

const isUpset = (winnerResults, loserResults) =>
  Math.min(winnerResults.length, loserResults.length) >= UPSET_MIN_GAMES &&
  computeWinPercentage(loserResults) - computeWinPercentage(winnerResults) >= UPSET_MIN_PERCENTAGE_GAP;

/** `earlierResults` holds each side's results before `game`. A forfeit has an event only when it decides a title. */
function buildEvent(game, earlierResults) {
  const side = winnerSide(game);
  const isTitle = Boolean(side && game.isChampionship);
  if (game.status === 'forfeit' && !isTitle) return null;
  if (!side) return { kind: 'result', winnerTeamId: null, winStreak: 0 };

  const winStreak = takeRightWhile(earlierResults[side], result => result === 'win').length + 1;
  const win = { winnerTeamId: game[`${side}TeamId`], winStreak };
  if (isTitle) return { kind: 'title', ...win };
  if (isUpset(earlierResults[side], earlierResults[otherSide(side)])) return { kind: 'upset', ...win };
  return { kind: winStreak >= MIN_WIN_STREAK ? 'streak' : 'result', ...win };
}

/**
 * Returns a Map from game id to `{ kind, winnerTeamId, winStreak }`. A game's event is correct only if `games`
 * includes every earlier game of both its teams.
 */
export function buildGameEvents(games) {
  const resultsByTeamId = new Map();
  const events = new Map();
  for (const game of sortBy(games.filter(isFinished), ({ startsAt }) => new Date(startsAt))) {
    const earlierResults = {
      home: resultsByTeamId.get(game.homeTeamId) ?? [],
      away: resultsByTeamId.get(game.awayTeamId) ?? [],
    };
    const event = buildEvent(game, earlierResults);
    if (event) events.set(game.id, event);
    for (const side of SIDES)
      resultsByTeamId.set(game[`${side}TeamId`], [...earlierResults[side], resultFor(game, side)]);
  }
  return events;
}

/** Splits `events` into arrays, in order. Consecutive unlocks share one array, and any other event has its own. */
export function groupConsecutiveUnlocks(events) {
  const groups = [];
  for (const event of events) {
    const lastGroup = groups.at(-1);
    if (event.kind === 'unlock' && lastGroup?.[0].kind === 'unlock') lastGroup.push(event);
    else groups.push([event]);
  }
  return groups;
}
