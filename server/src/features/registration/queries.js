import { getRosterState } from '@pinnie/rules/registration';
import { sql } from 'kysely';
import { divisionRow, leagueRow, visibleLeagues } from '../leagues/queries.js';
import { ROSTER_SIZE } from '../teams/queries.js';

/** Returns the teams whose `column` equals `id`, by name, each with its `memberCount` and `rosterState`. */
export async function loadRegisteredTeams(ctx, column, id) {
  const teams = await visibleLeagues(ctx)
    .innerJoin('teams as t', 't.leagueId', 'l.id')
    .leftJoin('groups as g', 'g.id', 't.groupId')
    .leftJoin('users as captain', 'captain.id', 't.captainId')
    .select(['t.id', 't.name', 't.color', 't.divisionId', 't.captainId', 'l.minRoster'])
    .select(['t.withdrawnAt', 't.rosterConfirmedAt', 't.rosterRemindedAt'])
    .select(['g.name as groupName', 'captain.displayName as captainName'])
    .select(ROSTER_SIZE.as('memberCount'))
    .where(column, '=', id)
    .orderBy('t.searchName')
    .execute();
  return teams.map(team => ({ ...team, rosterState: getRosterState(team, team.minRoster) }));
}

export async function listDivisionTeams(ctx, divisionId) {
  const items = await loadRegisteredTeams(ctx, 't.divisionId', divisionId);
  if (!items.length) await divisionRow(ctx, divisionId);
  return { items, next: null };
}

/** The school's waitlist entries as `w`, in order of promotion. `rank` counts from 1 in each division. */
export const selectWaitlist = ctx =>
  ctx.db
    .selectFrom('waitlistEntries as w')
    .innerJoin('users as captain', 'captain.id', 'w.userId')
    .selectAll('w')
    .select('captain.displayName as captainName')
    .select(
      sql`(select count(*) from waitlist_entries where division_id = w.division_id and position <= w.position)`.as(
        'rank',
      ),
    )
    .where('w.schoolId', '=', ctx.schoolId)
    .orderBy('w.position');

export const findMyWaitlistEntry = (ctx, leagueId) =>
  selectWaitlist(ctx).where('w.leagueId', '=', leagueId).where('w.userId', '=', ctx.user.id).executeTakeFirst();

export async function loadRegistration(ctx, leagueId) {
  await leagueRow(ctx, leagueId);
  return {
    teams: await loadRegisteredTeams(ctx, 't.leagueId', leagueId),
    waitlist: await selectWaitlist(ctx).where('w.leagueId', '=', leagueId).execute(),
  };
}
