import { isCalledOff, isFinished } from '@pinnie/rules/games';
import { isFeeder } from '@pinnie/rules/playoffs';
import keyBy from 'lodash/keyBy.js';
import { againstRule } from '../../platform/errors.js';
import { wordsFor } from '../../platform/language.js';
import { loadBrackets } from './queries.js';

const isOutOfOrder = (feeder, nextGame) =>
  !isFinished(feeder) && !isCalledOff(feeder) && !isCalledOff(nextGame) && feeder.endsAt > nextGame.startsAt;

/** Lists each `{ feeder, nextGame }` that includes one of `changedGames` and is out of order once those are saved. */
export async function listOrderViolations(ctx, changedGames) {
  const changedById = keyBy(changedGames, 'id');
  const leagueIds = changedGames.map(game => game.leagueId);
  const pairs = (await loadBrackets(ctx, leagueIds)).flatMap(bracket => {
    const games = bracket.games.map(game => ({ ...game, ...changedById[game.id] }));
    return games.map(feeder => ({ feeder, nextGame: games.find(game => isFeeder(feeder, game)) }));
  });
  return pairs
    .filter(({ feeder, nextGame }) => nextGame && isOutOfOrder(feeder, nextGame))
    .filter(({ feeder, nextGame }) => feeder.id in changedById || nextGame.id in changedById);
}

/** Refuses a move that leaves one of `movedGames` overlapping or preceding a game whose winner it waits for. */
export async function assertRoundOrder(ctx, movedGames) {
  const [violation] = await listOrderViolations(ctx, movedGames);
  if (!violation) return;
  const { feeder, nextGame } = violation;
  const { when } = wordsFor(ctx.language ?? 'en', ctx.school.timezone);
  if (movedGames.some(game => game.id === feeder.id)) {
    throw againstRule('playoffs.endsAfterNextRound', { when: when(nextGame.startsAt) });
  }
  throw againstRule('playoffs.startsBeforeFeeder', { when: when(feeder.endsAt) });
}
