import { sql } from 'kysely';
import { againstRule, badInput, notAllowed } from '../../platform/errors.js';
import { loadGame } from '../games/queries.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { loadPublicLineUp } from './publicPlayers.js';

export const selectPoll = ({ db, schoolId, user, now }, gameId) =>
  db
    .selectFrom('gamePolls')
    .select([
      'closesAt',
      sql`closes_at > ${now} and not is_counted`.as('isOpen'),
      sql`(select count(*) from game_votes where game_id = ${gameId})`.as('voteCount'),
      sql`(select nominee_id from game_votes where game_id = ${gameId} and voter_id = ${user.id})`.as('myNomineeId'),
      sql`exists (
        select from game_players where game_id = ${gameId} and user_id = ${user.id} and result is not null
      )`.as('hasPlayed'),
    ])
    .where('schoolId', '=', schoolId)
    .where('gameId', '=', gameId);

export async function saveVote(ctx, gameId, { nomineeId }) {
  await lockPlay(ctx);
  await loadGame(ctx, gameId);
  const poll = await selectPoll(ctx, gameId).executeTakeFirst();
  if (!poll?.isOpen) throw againstRule('stories.pollClosed');
  if (!poll.hasPlayed) throw notAllowed('stories.playersOnly');
  if (nomineeId === ctx.user.id) throw againstRule('stories.selfVote');
  const lineUp = await loadPublicLineUp(ctx, gameId);
  if (!lineUp.some(player => player.userId === nomineeId)) throw badInput('stories.invalidNominee');

  await ctx.db
    .insertInto('gameVotes')
    .values({ schoolId: ctx.schoolId, gameId, voterId: ctx.user.id, nomineeId })
    .onConflict(conflict => conflict.columns(['gameId', 'voterId']).doUpdateSet({ nomineeId }))
    .execute();
  if (!poll.myNomineeId) await ctx.announce('playersChanged', { userIds: [ctx.user.id] });
  ctx.changed(`poll:${gameId}`);
  ctx.changedFor([ctx.user.id], 'myVotes');
}
