import { playerColumns } from '../accounts/replies.js';

/** The school's users as `u`, with the fields of `playerReply`, except those whose card is private. */
export const selectPublicPlayers = ctx =>
  ctx.db
    .selectFrom('users as u')
    .select(playerColumns('u'))
    .where('u.schoolId', '=', ctx.schoolId)
    .where('u.cardPrivate', '=', false);

/** The public players in a settled game's line-up, highest fantasy score first. */
export const loadPublicLineUp = (ctx, gameId) =>
  selectPublicPlayers(ctx)
    .innerJoin('gamePlayers as p', 'p.userId', 'u.id')
    .select(['p.teamId', 'p.countedValues as values', 'p.fantasy'])
    .where('p.gameId', '=', gameId)
    .where('p.result', 'is not', null)
    .orderBy('p.fantasy', 'desc')
    .orderBy('u.searchName')
    .execute();
