import uniqBy from 'lodash/uniqBy.js';
import { loadGame } from '../games/queries.js';
import { loadPublicLineUp } from './publicPlayers.js';
import { selectPoll } from './votes.js';

async function loadPoll(ctx, gameId, lineUp) {
  const poll = await selectPoll(ctx, gameId).executeTakeFirst();
  if (!poll) return null;
  const winners = await ctx.db
    .selectFrom('playersOfTheGame')
    .select(['userId', 'voteCount'])
    .where('gameId', '=', gameId)
    .execute();
  return {
    ...poll,
    nominees: poll.hasPlayed && poll.isOpen ? lineUp.filter(player => player.userId !== ctx.user.id) : [],
    winners: lineUp.filter(player => winners.some(winner => winner.userId === player.userId)),
    winningVoteCount: winners[0]?.voteCount,
  };
}

/** Loads the facts from which the app writes a recap, and the game's poll. */
export async function loadRecap(ctx, gameId) {
  await loadGame(ctx, gameId);
  const lineUp = await loadPublicLineUp(ctx, gameId);
  const event = await ctx.db
    .selectFrom('feedEvents')
    .select(['kind', 'winStreak'])
    .where('gameId', '=', gameId)
    .executeTakeFirst();
  const contributors = lineUp.filter(player => player.fantasy > 0);
  return {
    isUpset: event?.kind === 'upset',
    winStreak: event?.winStreak ?? 0,
    topPerformers: uniqBy(contributors, 'teamId'),
    poll: await loadPoll(ctx, gameId, lineUp),
  };
}
