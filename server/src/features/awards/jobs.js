import { processEachRow, transactAtEachSchool } from '../../platform/jobs.js';
import { transactAtSchool } from '../../platform/transaction.js';
import { backfillNextBatch } from './backfill.js';
import { notifyDueAwards } from './notifyAwards.js';

async function sendAwardNotices(parts) {
  const rows = await parts.db
    .selectFrom('awards')
    .select('schoolId')
    .distinct()
    .where('notifyAt', '<=', parts.clock.now())
    .execute();
  await transactAtEachSchool(parts, rows, notifyDueAwards);
}

// One transaction for each batch, so that a final waits for at most one batch.
async function backfillAchievements(parts, _payload, shutdownSignal) {
  const achievements = await parts.db
    .selectFrom('achievements')
    .select(['id', 'schoolId'])
    .where('backfillCursor', 'is not', null)
    .execute();
  await processEachRow(achievements, async ({ id, schoolId }) => {
    let hasMore = true;
    while (hasMore && !shutdownSignal?.aborted) {
      hasMore = await transactAtSchool(parts, schoolId, ctx => backfillNextBatch(ctx, id));
    }
  });
}

export const sweeps = { sendAwardNotices, backfillAchievements };
