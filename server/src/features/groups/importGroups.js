import { getGroupNameKey, parseGroupTable } from '@pinnie/rules/groups';
import { PINNIE_COLORS } from '@pinnie/rules/teams';
import pick from 'lodash/pick.js';
import { insertMany, updateMany } from '../../platform/database.js';
import { badInput } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { readTable } from '../imports/readTable.js';
import { assertGroupCount, lockGroups } from './groups.js';

/** Returns each row of `file` with the `action` that importing takes: create, update, unchanged or invalid. */
export async function planImport(ctx, file) {
  const { rows, problem } = parseGroupTable(await readTable(ctx, file));
  if (problem) throw badInput(problem.key, problem.values);
  if (!rows.length) throw badInput('groups.noRows');
  assertGroupCount(rows.length);

  const groups = await lockGroups(ctx);
  const groupsByName = new Map(groups.map(group => [getGroupNameKey(group.name), group]));
  const items = rows.map((row, index) => {
    if (row.problem) return { ...row, action: 'invalid', problem: ctx.t(row.problem.key, row.problem.values) };
    const existing = groupsByName.get(getGroupNameKey(row.name));
    const kind = row.kind ?? existing?.kind ?? 'other';
    const color = row.color ?? existing?.color ?? PINNIE_COLORS[index % PINNIE_COLORS.length];
    if (!existing) return { ...row, kind, color, action: 'create' };
    const isUnchanged = kind === existing.kind && color === existing.color && !existing.isArchived;
    return { ...row, id: existing.id, name: existing.name, kind, color, action: isUnchanged ? 'unchanged' : 'update' };
  });
  assertGroupCount(groups.length + items.filter(({ action }) => action === 'create').length);
  return { items };
}

/** Imports every row of `file`, or none if any row is invalid. An archived group in the file is restored. */
export async function importGroups(ctx, file) {
  const { items } = await planImport(ctx, file);
  const invalid = items.find(({ action }) => action === 'invalid');
  if (invalid) throw badInput('groups.invalidRow', pick(invalid, 'line', 'problem'));

  const created = items
    .filter(({ action }) => action === 'create')
    .map(item => ({ ...pick(item, 'name', 'kind', 'color'), schoolId: ctx.schoolId }));
  const updated = items
    .filter(({ action }) => action === 'update')
    .map(item => ({ ...pick(item, 'id', 'kind', 'color'), isArchived: false }));
  await insertMany(ctx.db, 'groups', created);
  await updateMany(ctx.db, 'groups', updated);

  const counts = { createdCount: created.length, updatedCount: updated.length };
  await logChange(ctx, 'groups.log.imported', counts, { link: '/admin/groups' });
  ctx.changed('groups', 'cup');
  return counts;
}
