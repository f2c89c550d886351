import { fold } from '@pinnie/rules/text';

/**
 * Records a staff action. `message` is a translation key, interpolated on read with `details`, `{{actor}}` and
 * `{{subject}}`. Name a person only through `subjectId`, never in `details`. `link` is the app path of what changed.
 */
export async function logChange(ctx, message, details = {}, { subjectId = null, link = null } = {}) {
  const searchableValues = Object.values(details).filter(value => ['string', 'number'].includes(typeof value));
  await ctx.db
    .insertInto('changeLog')
    .values({
      schoolId: ctx.schoolId,
      actorId: ctx.user?.id,
      subjectId,
      message,
      details: JSON.stringify(details),
      searchText: fold(searchableValues.join(' ')),
      link,
      createdAt: ctx.now,
    })
    .execute();
  ctx.changed('staff:changeLog');
}
