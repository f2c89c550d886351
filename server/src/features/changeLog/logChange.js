/**
 * Records a staff action. `message` is a string key that is worded, when read, with `details`, `{{actor}}` and
 * `{{subject}}`. Name a person only through `subjectId`, never in `details`. `link` is the app path of what changed.
 */
export const logChange = (ctx, message, details = {}, { subjectId = null, link = null } = {}) =>
  ctx.db
    .insertInto('changeLog')
    .values({
      schoolId: ctx.schoolId,
      actorId: ctx.user?.id,
      subjectId,
      message,
      details: JSON.stringify(details),
      link,
      createdAt: ctx.now,
    })
    .execute();
