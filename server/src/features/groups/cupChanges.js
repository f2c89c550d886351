import { formatCupYear } from '@pinnie/rules/groups';
import { againstRule, firstOr404 } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { listGroupAdjustments, loadCup } from './cupQueries.js';
import { loadGroup } from './groups.js';
import { refreshCup, refreshCupTotals } from './refreshCup.js';

const MAX_ADJUSTMENTS_PER_GROUP = 100;

/** Stores the points table of `year`, recomputes that year's cup and returns it. */
export async function setPointsTable(ctx, { year, points }) {
  await lockPlay(ctx);
  const table = { points: JSON.stringify(points) };
  await ctx.db
    .insertInto('cupTables')
    .values({ schoolId: ctx.schoolId, year, ...table })
    .onConflict(conflict => conflict.columns(['schoolId', 'year']).doUpdateSet(table))
    .execute();
  const entries = await ctx.db
    .selectFrom('cupEntries')
    .select('leagueId')
    .distinct()
    .where(eb => eb.and({ schoolId: ctx.schoolId, year }))
    .execute();
  const leagueIds = entries.map(({ leagueId }) => leagueId);
  await refreshCup(ctx, leagueIds);
  const details = { year: formatCupYear(year), ...points };
  await logChange(ctx, 'groups.log.tableChanged', details, { link: `/admin/groups?tab=cup&year=${year}` });
  ctx.changed('cup');
  return loadCup(ctx, year);
}

function logAdjustment(ctx, action, group, { year, points, reason }) {
  const details = { group: group.name, points: points > 0 ? `+${points}` : String(points), reason };
  return logChange(ctx, `groups.log.${action}`, details, { link: `/groups/${group.id}?year=${year}` });
}

export async function createAdjustment(ctx, fields) {
  await lockPlay(ctx);
  const group = await loadGroup(ctx, fields.groupId);
  if ((await listGroupAdjustments(ctx, group.id, fields.year)).length >= MAX_ADJUSTMENTS_PER_GROUP)
    throw againstRule('groups.tooManyAdjustments', { max: MAX_ADJUSTMENTS_PER_GROUP });
  const adjustment = await ctx.db
    .insertInto('cupAdjustments')
    .values({ ...fields, schoolId: ctx.schoolId, createdAt: ctx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshCupTotals(ctx, [adjustment.year]);
  await logAdjustment(ctx, 'adjusted', group, adjustment);
  return { ...adjustment, groupName: group.name, groupColor: group.color };
}

export async function deleteAdjustment(ctx, adjustmentId) {
  await lockPlay(ctx);
  const adjustment = await firstOr404(
    ctx.db
      .deleteFrom('cupAdjustments')
      .where(eb => eb.and({ schoolId: ctx.schoolId, id: adjustmentId }))
      .returningAll(),
  );
  await refreshCupTotals(ctx, [adjustment.year]);
  await logAdjustment(ctx, 'adjustmentRemoved', await loadGroup(ctx, adjustment.groupId), adjustment);
}
