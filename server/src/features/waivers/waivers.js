import { againstRule, firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { lock } from '../../platform/database.js';
import { logChange } from '../changeLog/logChange.js';

const LOG_OPTIONS = { link: '/admin/waiver' };

const selectWaivers = ctx => ctx.db.selectFrom('waivers as w').where('w.schoolId', '=', ctx.schoolId);

export const loadWaiver = (ctx, id) => firstOr404(selectWaivers(ctx).selectAll().where('id', '=', id));

export const listWaivers = (ctx, paging) =>
  page(selectWaivers(ctx).selectAll(), paging, { by: ['version'], direction: 'desc' });

/** Returns the required version, if there is one, with the time at which the signed-in user accepted it. */
export async function loadWaiverStatus(ctx) {
  const waiver = await selectWaivers(ctx)
    .leftJoin('waiverAcceptances as a', join => join.onRef('a.waiverId', '=', 'w.id').on('a.userId', '=', ctx.user.id))
    .select(['w.id', 'w.version', 'a.acceptedAt'])
    .where('w.isRequired', '=', true)
    .executeTakeFirst();
  return { waiver: waiver ?? null };
}

/** Serializes changes to the school's waiver, and returns its latest version. */
async function lockLatestWaiver(ctx) {
  await lock(ctx.db, `waivers ${ctx.schoolId}`);
  return selectWaivers(ctx).selectAll().orderBy('version', 'desc').limit(1).executeTakeFirst();
}

const updateRequired = (ctx, id, isRequired) =>
  ctx.db.updateTable('waivers').set({ isRequired }).where('id', '=', id).returningAll().executeTakeFirst();

export async function publishWaiver(ctx, { title, body }) {
  const latest = await lockLatestWaiver(ctx);
  if (latest?.title === title && latest.body === body) throw againstRule('waivers.unchanged', { field: 'body' });
  if (latest) await updateRequired(ctx, latest.id, false);
  const version = (latest?.version ?? 0) + 1;
  await logChange(ctx, 'waivers.log.published', { version }, LOG_OPTIONS);
  ctx.changed('waiver', 'clearance');
  return ctx.db
    .insertInto('waivers')
    .values({ schoolId: ctx.schoolId, version, title, body, isRequired: true, publishedAt: ctx.now })
    .returningAll()
    .executeTakeFirst();
}

export async function setWaiverRequired(ctx, id, isRequired) {
  const latest = await lockLatestWaiver(ctx);
  const { version } = await loadWaiver(ctx, id);
  if (version !== latest.version) throw againstRule('waivers.superseded');
  await logChange(ctx, isRequired ? 'waivers.log.required' : 'waivers.log.notRequired', { version }, LOG_OPTIONS);
  ctx.changed('waiver', 'clearance');
  return updateRequired(ctx, id, isRequired);
}

/** Records that the signed-in user accepted version `id`. Accepting again keeps the first time. */
export async function acceptWaiver(ctx, id) {
  const waiver = await loadWaiver(ctx, id);
  if (!waiver.isRequired) throw againstRule('waivers.superseded');
  await ctx.db
    .insertInto('waiverAcceptances')
    .values({ schoolId: ctx.schoolId, waiverId: id, userId: ctx.user.id, acceptedAt: ctx.now })
    .onConflict(conflict => conflict.doNothing())
    .execute();

  const memberships = await ctx.db
    .selectFrom('memberships')
    .select('teamId')
    .where(eb => eb.and({ userId: ctx.user.id, status: 'active' }))
    .execute();
  ctx.changed(
    'clearance',
    memberships.map(({ teamId }) => `team:${teamId}`),
  );
  ctx.changedFor([ctx.user.id], 'waiver');
}
