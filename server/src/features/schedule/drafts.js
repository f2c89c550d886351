import { applyDraftEdit, findEditProblem } from '@pinnie/rules/schedule';
import { againstRule, firstOr404, notFound } from '../../platform/errors.js';
import { loadDraftContext } from './planningContext.js';

export const DRAFT_TOPIC = 'scheduleDraft';

export const selectOwnDraft = ctx =>
  ctx.db
    .selectFrom('scheduleDrafts')
    .selectAll()
    .where('schoolId', '=', ctx.schoolId)
    .where('userId', '=', ctx.user.id);

/** Returns the admin's draft, or null, and the planning context once the draft is ready. */
export async function loadDraft(ctx) {
  const draft = (await selectOwnDraft(ctx).executeTakeFirst()) ?? null;
  return { draft, context: draft?.status === 'ready' ? await loadDraftContext(ctx, draft) : null };
}

/** Locks a ready draft, and refuses the request if it was based on another version. */
export async function lockDraft(ctx, id, expectedVersion) {
  const draft = await firstOr404(selectOwnDraft(ctx).where('id', '=', id).forUpdate());
  if (draft.status !== 'ready') throw againstRule('schedule.notReady');
  if (draft.version !== expectedVersion) throw againstRule('schedule.staleVersion');
  return draft;
}

export async function editDraft(ctx, id, edit) {
  const draft = await lockDraft(ctx, id, edit.version);
  const edited = applyDraftEdit(draft, edit);
  if (!edit.isUndo) {
    if (edit.changes.some(({ gameId }) => !draft.games.some(game => game.id === gameId))) throw notFound();
    const problem = findEditProblem(await loadDraftContext(ctx, edited), draft, edit.changes, ctx.now);
    if (problem) throw againstRule(problem.key, problem.values);
  }
  const { version, games, history } = edited;
  await ctx.db
    .updateTable('scheduleDrafts')
    .set({ version, games: JSON.stringify(games), history: JSON.stringify(history) })
    .where('id', '=', id)
    .execute();
  ctx.changedFor([ctx.user.id], DRAFT_TOPIC);
  return edited;
}

export async function deleteDraft(ctx, id) {
  await firstOr404(
    ctx.db
      .deleteFrom('scheduleDrafts')
      .where('id', '=', id)
      .where('schoolId', '=', ctx.schoolId)
      .where('userId', '=', ctx.user.id)
      .returning('id'),
  );
  ctx.changedFor([ctx.user.id], DRAFT_TOPIC);
}
