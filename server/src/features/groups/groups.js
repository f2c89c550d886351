import { MAX_GROUPS, getGroupNameKey } from '@pinnie/rules/groups';
import { sql } from 'kysely';
import { lock, rowsOf } from '../../platform/database.js';
import { againstRule, firstOr404 } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';

const selectGroups = ctx => ctx.db.selectFrom('groups').selectAll().where('schoolId', '=', ctx.schoolId);

export const loadGroup = (ctx, groupId) => firstOr404(selectGroups(ctx).where('id', '=', groupId));

export const listGroups = (ctx, { includeArchived }) =>
  selectGroups(ctx)
    .$if(!includeArchived, query => query.where('isArchived', '=', false))
    .orderBy(sql`lower(name)`)
    .execute();

/** Returns all of the school's groups, under the lock that guards their count and their names. */
export async function lockGroups(ctx) {
  await lock(ctx.db, `groups ${ctx.schoolId}`);
  return listGroups(ctx, { includeArchived: true });
}

export function assertGroupCount(count) {
  if (count > MAX_GROUPS) throw againstRule('groups.tooMany', { max: MAX_GROUPS });
}

function assertNameAvailable(groups, { id, name }) {
  const holder = groups.find(group => group.id !== id && getGroupNameKey(group.name) === getGroupNameKey(name));
  if (holder) throw againstRule(holder.isArchived ? 'groups.nameArchived' : 'groups.nameTaken', { field: 'name' });
}

const logGroupChange = (ctx, action, group) =>
  logChange(ctx, `groups.log.${action}`, { group: group.name }, { link: `/groups/${group.id}` });

export async function createGroup(ctx, fields) {
  const groups = await lockGroups(ctx);
  assertGroupCount(groups.length + 1);
  assertNameAvailable(groups, fields);
  const group = await ctx.db
    .insertInto('groups')
    .values({ ...fields, schoolId: ctx.schoolId })
    .returningAll()
    .executeTakeFirstOrThrow();
  await logGroupChange(ctx, 'created', group);
  ctx.changed('groups', 'cup');
  return group;
}

export async function updateGroup(ctx, groupId, change) {
  const groups = await lockGroups(ctx);
  const previous = await loadGroup(ctx, groupId);
  if (!Object.keys(change).length) return previous;
  const group = { ...previous, ...change };
  assertNameAvailable(groups, group);
  await ctx.db.updateTable('groups').set(change).where('id', '=', groupId).execute();
  await logGroupChange(ctx, group.isArchived && !previous.isArchived ? 'archived' : 'updated', group);
  ctx.changed('groups', 'cup');
  return group;
}

export async function deleteGroup(ctx, groupId) {
  const group = await firstOr404(selectGroups(ctx).where('id', '=', groupId).forUpdate());
  const [{ isReferenced }] = await rowsOf(
    ctx.db,
    sql`select exists (select from teams where group_id = ${groupId})
      or exists (select from waitlist_entries where group_id = ${groupId})
      or exists (select from cup_totals where group_id = ${groupId}) as is_referenced`,
  );
  if (isReferenced) throw againstRule('groups.hasHistory');
  await ctx.db.deleteFrom('groups').where('id', '=', groupId).execute();
  await logChange(ctx, 'groups.log.deleted', { group: group.name });
  ctx.changed('groups', 'cup');
}
