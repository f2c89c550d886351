import { sql } from 'kysely';
import { againstRule, firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { logChange } from '../changeLog/logChange.js';
import { visibleLeagues } from '../leagues/queries.js';
import { notify } from '../notices/notify.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { loadGroup } from './groups.js';
import { refreshCup } from './refreshCup.js';

/** A condition on `teams as t` for each affiliation status. */
export const STATUS_CONDITIONS = {
  pending: sql`t.group_id is not null and not t.group_approved and not t.group_declined`,
  approved: sql`t.group_approved`,
  declined: sql`t.group_declined`,
};

/** Selects the school's teams that name a group as `t`, with the fields of `groupTeamReply`. */
export const selectGroupTeams = ctx =>
  visibleLeagues(ctx)
    .innerJoin('teams as t', 't.leagueId', 'l.id')
    .innerJoin('groups as g', 'g.id', 't.groupId')
    .select(['t.id', 't.name', 't.color', 't.leagueId', 't.groupId', 't.captainId'])
    .select(['g.name as groupName', 'l.name as leagueName', 'l.season', 'l.sport'])
    .select(
      sql`case when t.group_approved then 'approved' when t.group_declined then 'declined' else 'pending' end`.as(
        'status',
      ),
    )
    .where('t.schoolId', '=', ctx.schoolId);

export function listAffiliations(ctx, { status, ...paging }) {
  const teams = selectGroupTeams(ctx)
    .leftJoin('users as captain', 'captain.id', 't.captainId')
    .select('captain.displayName as captainName')
    .where(STATUS_CONDITIONS[status]);
  return page(teams, paging, { by: ['t.createdAt', 't.id'], direction: status === 'pending' ? 'asc' : 'desc' });
}

/** Approves or declines a team's affiliation. `groupId` reassigns the team to another group in the same step. */
export async function setAffiliation(ctx, teamId, { status, groupId }) {
  await lockPlay(ctx);
  const teamQuery = selectGroupTeams(ctx).where('t.id', '=', teamId);
  const team = await firstOr404(teamQuery);
  const group = await loadGroup(ctx, groupId ?? team.groupId);
  if (group.id === team.groupId && status === team.status) return team;
  if (group.id !== team.groupId && group.isArchived) throw againstRule('groups.isArchived', { field: 'groupId' });

  await ctx.db
    .updateTable('teams')
    .set({ groupId: group.id, groupApproved: status === 'approved', groupDeclined: status === 'declined' })
    .where('id', '=', teamId)
    .execute();
  await refreshCup(ctx, [team.leagueId]);

  const names = { team: team.name, group: group.name };
  const link = `/groups/${group.id}?tab=teams`;
  await notify(ctx, {
    kind: 'team',
    userIds: team.captainId ? [team.captainId] : [],
    text: ({ t }) => ({
      title: t(`groups.notice.${status}Title`),
      body: t(`groups.notice.${status}Body`, names),
      link,
    }),
  });
  await logChange(ctx, `groups.log.${status}`, names, { link });
  ctx.changed('cup', 'staff:counts', `team:${teamId}`);
  return firstOr404(teamQuery);
}
