import { TEMPLATES_MAX } from '@pinnie/rules/notices';
import { lock } from '../../platform/database.js';
import { againstRule, firstOr404 } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';

export const listTemplates = ctx =>
  ctx.db.selectFrom('noticeTemplates').selectAll().where('schoolId', '=', ctx.schoolId).orderBy('title').execute();

/** Creates a template, or replaces the body of the one with the same `title`. */
export async function saveTemplate(ctx, { title, body }) {
  await lock(ctx.db, `notice templates ${ctx.schoolId}`);
  const others = (await listTemplates(ctx)).filter(template => template.title !== title);
  if (others.length >= TEMPLATES_MAX) throw againstRule('notices.tooManyTemplates', { max: TEMPLATES_MAX });

  const template = await ctx.db
    .insertInto('noticeTemplates')
    .values({ schoolId: ctx.schoolId, title, body })
    .onConflict(conflict => conflict.columns(['schoolId', 'title']).doUpdateSet({ body }))
    .returningAll()
    .executeTakeFirst();
  await logChange(ctx, 'notices.log.templateSaved', { title }, { link: '/admin/notices/new' });
  ctx.changed('staff:noticeTemplates');
  return template;
}

export async function deleteTemplate(ctx, id) {
  const { title } = await firstOr404(
    ctx.db.deleteFrom('noticeTemplates').where('schoolId', '=', ctx.schoolId).where('id', '=', id).returning('title'),
  );
  await logChange(ctx, 'notices.log.templateDeleted', { title });
  ctx.changed('staff:noticeTemplates');
}
