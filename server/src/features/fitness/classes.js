import { randomUUID } from 'node:crypto';
import { getMinutes, listWeeklyStarts, shiftStart } from '@pinnie/rules/fitness';
import { anyOf, insertMany, updateMany } from '../../platform/database.js';
import { againstRule } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { slotColumns } from '../games/slots.js';
import { restoreClasses, setClassStatus } from './closures.js';
import { attachUserIds, notifyClassUsers } from './notices.js';
import { loadClass, lockClass, selectClasses, selectClassesForUpdate } from './queries.js';
import { promoteWaitlists } from './waitlist.js';

function logClassChange(ctx, action, classes) {
  const [{ id, title }] = classes;
  const link = `/admin/fitness/${id}`;
  return logChange(ctx, `fitness.log.${action}`, { title, count: classes.length }, { link });
}

/** Locks and returns the class `classId`, followed by the later scheduled ones of its series if `includeLater`. */
async function lockEditableClasses(ctx, classId, includeLater) {
  const first = await lockClass(ctx, classId);
  if (first.status === 'cancelled') throw againstRule('fitness.isCancelled');
  if (first.endsAt <= ctx.now) throw againstRule('fitness.hasEnded');
  if (!includeLater || !first.seriesId) return [first];
  const later = await selectClassesForUpdate(ctx)
    .where('c.seriesId', '=', first.seriesId)
    .where('c.startsAt', '>', first.startsAt)
    .where('c.status', '=', 'scheduled')
    .execute();
  return [first, ...later];
}

/** Creates `weekCount` weekly occurrences and returns the first. */
export async function createClass(ctx, { title, startsAt, minutes, capacity, venue, weekCount }) {
  const seriesId = weekCount > 1 ? randomUUID() : null;
  const classes = listWeeklyStarts(startsAt, weekCount, ctx.school.timezone).map(start => ({
    id: randomUUID(),
    schoolId: ctx.schoolId,
    seriesId,
    title,
    capacity,
    ...slotColumns(start, minutes, venue),
  }));
  await insertMany(ctx.db, 'fitnessClasses', classes);
  await logClassChange(ctx, 'created', classes);
  ctx.changed('classes');
  return loadClass(ctx, classes[0].id);
}

async function assertCapacityHoldsBookings(ctx, classIds, capacity) {
  const classes = await selectClasses(ctx).where('c.id', '=', anyOf(classIds)).execute();
  const count = Math.max(...classes.map(({ bookedCount }) => bookedCount));
  if (capacity < count) throw againstRule('fitness.capacityBelowBooked', { field: 'capacity', count });
}

function getNewStart(ctx, row, first, startsAt) {
  if (!startsAt || Date.parse(startsAt) === +first.startsAt) return row.startsAt;
  if (row === first) return startsAt;
  return shiftStart(row.startsAt, { from: first.startsAt, to: startsAt }, ctx.school.timezone);
}

export async function updateClass(ctx, classId, { includeLater, ...change }) {
  const classes = await lockEditableClasses(ctx, classId, includeLater);
  const classIds = classes.map(({ id }) => id);
  if (change.capacity) await assertCapacityHoldsBookings(ctx, classIds, change.capacity);

  const updated = classes.map(row => {
    const startsAt = getNewStart(ctx, row, classes[0], change.startsAt);
    const minutes = change.minutes ?? getMinutes(row);
    return {
      id: row.id,
      title: change.title ?? row.title,
      capacity: change.capacity ?? row.capacity,
      version: row.version + 1,
      startAnnounced: false,
      ...slotColumns(startsAt, minutes, change.venue === undefined ? row.venue : change.venue),
    };
  });
  // An ended class cannot be edited, so this mistake could not be undone.
  if (updated[0].endsAt <= ctx.now) throw againstRule('fitness.movedToPast', { field: 'startsAt' });
  await updateMany(ctx.db, 'fitnessClasses', updated);

  const moved = updated.filter(
    (row, index) => +row.startsAt !== +classes[index].startsAt || row.venueKey !== classes[index].venueKey,
  );
  if (moved.length) await notifyClassUsers(ctx, await attachUserIds(ctx, moved), 'moved');
  await promoteWaitlists(ctx, classIds);
  await logClassChange(ctx, 'updated', updated);
  ctx.changed('classes');
  return loadClass(ctx, classId);
}

export async function cancelClass(ctx, classId, { reason, includeLater }) {
  const classes = await lockEditableClasses(ctx, classId, includeLater);
  await notifyClassUsers(ctx, await setClassStatus(ctx, classes, 'cancelled', reason), 'cancelled', reason);
  await logClassChange(ctx, 'cancelled', classes);
  return loadClass(ctx, classId);
}

export async function restoreClass(ctx, classId) {
  const fitnessClass = await lockClass(ctx, classId);
  if (fitnessClass.endsAt <= ctx.now) throw againstRule('fitness.hasEnded');
  const restored = await restoreClasses(ctx, [classId]);
  if (restored.length) {
    await notifyClassUsers(ctx, restored, 'restored');
    await logClassChange(ctx, 'restored', restored);
  }
  return loadClass(ctx, classId);
}
