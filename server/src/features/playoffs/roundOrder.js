import { isCalledOff, isFinished } from '@pinnie/rules/games';
import { isFeeder } from '@pinnie/rules/playoffs';
import { againstRule } from '../../platform/errors.js';
import { wordsFor } from '../../platform/language.js';
import { loadBrackets } from './queries.js';

const isOutOfOrder = (feeder, nextGame) =>
  !isFinished(feeder) && !isCalledOff(feeder) && !isCalledOff(nextGame) && feeder.endsAt > nextGame.startsAt;

/** Refuses a move that leaves one of `movedGames` overlapping or preceding a game whose winner it waits for. */
export async function assertRoundOrder(ctx, movedGames) {
  const movedIds = new Set(movedGames.map(game => game.id));
  const { when } = wordsFor(ctx.language ?? 'en', ctx.school.timezone);
  const brackets = await loadBrackets(
    ctx,
    movedGames.map(game => game.leagueId),
  );
  for (const { games } of brackets) {
    for (const feeder of games) {
      const nextGame = games.find(game => isFeeder(feeder, game));
      if (!nextGame || !isOutOfOrder(feeder, nextGame)) continue;
      if (movedIds.has(feeder.id)) throw againstRule('playoffs.endsAfterNextRound', { when: when(nextGame.startsAt) });
      if (movedIds.has(nextGame.id)) throw againstRule('playoffs.startsBeforeFeeder', { when: when(feeder.endsAt) });
    }
  }
}
