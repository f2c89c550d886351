import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_EXTRA_WEEKS, createBoard, findPlacementProblem } from '@pinnie/rules/schedule';
import { addDays } from '@pinnie/rules/time';
import { perform, transact } from '../../platform/transaction.js';
import { DRAFT_TOPIC } from './drafts.js';
import { loadDraftContext } from './planningContext.js';
import { runPlanner } from './runPlanner.js';

const HEARTBEAT_INTERVAL_MS = 400;
const HEARTBEAT_TIMEOUT_MS = 30_000;

/** Updates a draft that is still generating. Returns false if it was replaced, discarded or finished meanwhile. */
async function updateGeneratingDraft({ db, live, clock }, draft, columns) {
  const updated = await db
    .updateTable('scheduleDrafts')
    .set({ ...columns, heartbeatAt: clock.now() })
    .where('id', '=', draft.id)
    .where('status', '=', 'generating')
    .returning('id')
    .executeTakeFirst();
  live.toUsers([draft.userId], 'changed', [DRAFT_TOPIC]);
  return Boolean(updated);
}

async function loadPlannerInput(ctx, { settings, games, seed }) {
  // Remedies try later end dates, so the context must cover them.
  const lastDate = addDays(settings.lastDate, 7 * MAX_EXTRA_WEEKS);
  const context = await loadDraftContext(ctx, { settings: { ...settings, lastDate }, games });
  const board = createBoard(context, games);
  const pinnedGames = board.draftGames.filter(game => !findPlacementProblem(board, game, ctx.now));
  return { context, settings, pinnedGames, seed, now: ctx.now };
}

/** Runs the planner and stores its progress. It aborts on shutdown, or once the draft is no longer generating. */
async function planWithHeartbeat(parts, draft, shutdownSignal) {
  const school = { id: draft.schoolId, timezone: draft.timezone };
  const input = await perform(parts, { school }, ctx => loadPlannerInput(ctx, draft));
  const progress = new Float64Array(new SharedArrayBuffer(Float64Array.BYTES_PER_ELEMENT));
  const controller = new AbortController();
  const planning = runPlanner(parts, 'runDraftPlanner', { ...input, progress }, controller.signal);
  for (;;) {
    const result = await Promise.race([planning, sleep(HEARTBEAT_INTERVAL_MS)]);
    if (result) return result;
    const isGenerating = await updateGeneratingDraft(parts, draft, { progress: progress[0] });
    if (!isGenerating || shutdownSignal?.aborted) controller.abort();
  }
}

export async function generateDraft(parts, { draftId }, shutdownSignal) {
  const draft = await parts.db
    .selectFrom('scheduleDrafts as d')
    .innerJoin('schools as s', 's.id', 'd.schoolId')
    .selectAll('d')
    .select('s.timezone')
    .where('d.id', '=', draftId)
    .executeTakeFirst();
  if (draft?.status !== 'generating') return;
  try {
    const { games, remedies } = await planWithHeartbeat(parts, draft, shutdownSignal);
    await updateGeneratingDraft(parts, draft, {
      status: 'ready',
      progress: 1,
      games: JSON.stringify(games),
      remedies: JSON.stringify(remedies),
    });
  } catch (error) {
    if (error.name === 'AbortError') return;
    parts.log.error(`Generation of draft ${draftId} failed: ${error.stack}`);
    await updateGeneratingDraft(parts, draft, { status: 'failed' });
  }
}

/** Queues a new job for each draft whose process stopped in mid-generation. */
export const resumeStalledDrafts = parts =>
  transact(parts, {}, async ctx => {
    const stalledDrafts = await ctx.db
      .updateTable('scheduleDrafts')
      .set({ heartbeatAt: ctx.now })
      .where('status', '=', 'generating')
      .where('heartbeatAt', '<', new Date(ctx.now - HEARTBEAT_TIMEOUT_MS))
      .returning('id')
      .execute();
    for (const { id } of stalledDrafts)
      await ctx.enqueue('generateDraft', { draftId: id }, { key: `generateDraft ${id}` });
  });
