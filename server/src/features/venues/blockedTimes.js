import { MAX_BLOCKED_TIMES } from '@pinnie/rules/venues';
import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';
import { againstRule, firstOr404, notAllowed } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { visibleLeagues } from '../leagues/queries.js';

/** Returns a team's blocked times to its members and to admins. */
export async function loadBlockedTimes(ctx, teamId) {
  const team = await firstOr404(
    visibleLeagues(ctx)
      .innerJoin('teams as t', 't.leagueId', 'l.id')
      .leftJoin('teamBlockedTimes as b', 'b.teamId', 't.id')
      .leftJoin('memberships as m', join => join.onRef('m.teamId', '=', 't.id').on('m.userId', '=', ctx.user.id))
      .select(['t.name', 't.captainId', 't.withdrawnAt', 'b.items', 'l.blockedTimesLimit'])
      .select(['l.status as leagueStatus', 'm.status as membershipStatus'])
      .where('t.id', '=', teamId),
  );
  if (!ctx.isAdmin && team.membershipStatus !== 'active') throw notAllowed();
  const isPlaying = team.leagueStatus !== 'complete' && !team.withdrawnAt;
  return {
    teamName: team.name,
    items: team.items ?? [],
    limit: Math.min(team.blockedTimesLimit, MAX_BLOCKED_TIMES),
    canEdit: isPlaying && (ctx.isAdmin || team.captainId === ctx.user.id),
  };
}

/** Replaces a team's blocked times. Admins may exceed the league's limit, and a captain may always remove an entry. */
export async function saveBlockedTimes(ctx, teamId, requestedItems) {
  const current = await loadBlockedTimes(ctx, teamId);
  if (!current.canEdit) throw notAllowed('venues.captainOnly');

  const items = uniqWith(requestedItems, isEqual);
  const hasNewItem = items.some(item => !current.items.some(stored => isEqual(stored, item)));
  if (!ctx.isAdmin && hasNewItem && items.length > current.limit)
    throw againstRule('venues.blockedLimit', { count: current.limit });

  const columns = { items: JSON.stringify(items) };
  await ctx.db
    .insertInto('teamBlockedTimes')
    .values({ ...columns, teamId, schoolId: ctx.schoolId })
    .onConflict(conflict => conflict.column('teamId').doUpdateSet(columns))
    .execute();
  if (ctx.isAdmin)
    await logChange(ctx, 'venues.log.blockedTimes', { team: current.teamName }, { link: `/teams/${teamId}` });
  ctx.changed(`team:${teamId}`, 'staff:blockedTimes');
  return { ...current, items };
}
