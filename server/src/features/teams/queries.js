import { anyOf } from '../../platform/database.js';
import { firstOr404 } from '../../platform/errors.js';
import { playerColumns } from '../accounts/replies.js';

export const selectTeam = (ctx, id) =>
  ctx.db.selectFrom('teams').selectAll().where('schoolId', '=', ctx.schoolId).where('id', '=', id);

/** The active members of these teams, each with the fields of `playerReply`, `teamId` and `isCaptain`. */
export const activeMembers = (ctx, teamIds) =>
  ctx.db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .innerJoin('teams as t', 't.id', 'm.teamId')
    .select(['m.teamId', 'm.joinedAt', 'm.status', 'u.id', ...playerColumns('u')])
    .select(eb => eb('t.captainId', 'is not distinct from', eb.ref('u.id')).as('isCaptain'))
    .where('m.teamId', '=', anyOf(teamIds))
    .where('m.status', '=', 'active')
    .orderBy('u.searchName')
    .execute();

export async function loadTeam(ctx, id) {
  const team = await firstOr404(selectTeam(ctx, id));
  const members = await activeMembers(ctx, [id]);
  const isInsider = ctx.isAdmin || members.some(member => member.userId === ctx.user.id);
  return { ...team, members, inviteCode: isInsider ? team.inviteCode : undefined };
}
