import { addMinutes } from '@pinnie/rules/time';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import { anyOf, rowsOf } from '../../platform/database.js';
import { perform } from '../../platform/transaction.js';
import { CHANNEL_SENDERS } from './channels.js';

const RETRY_MINUTES = 30;

const findNextNotice = (db, excludedIds) =>
  db
    .selectFrom('notices as n')
    .innerJoin('schools as c', 'c.id', 'n.schoolId')
    .selectAll('n')
    .select('c.name as schoolName')
    .where('n.status', '=', sql.lit('queued'))
    .where('n.id', '!=', sql`all(${excludedIds})`)
    .orderBy('n.isUrgent', 'desc')
    .orderBy('n.sentAt')
    .limit(1)
    .executeTakeFirst();

const loadBatch = (db, { column, batchSize, needsAddress }, noticeId, afterId) =>
  db
    .selectFrom('inbox as i')
    .select(['i.id', 'i.userId', 'i.title', 'i.body', 'i.link'])
    .$if(Boolean(needsAddress), query =>
      query.innerJoin('users as u', 'u.id', 'i.userId').select(['u.email', 'u.language', 'u.emailOptIn']),
    )
    .where('i.noticeId', '=', noticeId)
    .where('i.id', '>', afterId)
    .where(column, '=', 'waiting')
    .orderBy('i.id')
    .limit(batchSize)
    .execute();

/** Stores `state` on the notice's waiting rows, or on `rowIds` only. After `RETRY_MINUTES`, waiting becomes failed. */
async function storeState({ db, clock }, notice, { column, state, rowIds }) {
  const isExpired = clock.now() > addMinutes(notice.queuedAt, RETRY_MINUTES);
  if (state === 'waiting' && !isExpired) return;
  await db
    .updateTable('inbox')
    .set(column, state === 'waiting' ? 'failed' : state)
    .where('noticeId', '=', notice.id)
    .where(column, '=', 'waiting')
    .$if(Boolean(rowIds), query => query.where('id', '=', anyOf(rowIds)))
    .execute();
}

/** Sends one batch. Returns the id of its last row, or null when no rows follow. */
async function sendBatch(parts, sender, notice, afterId) {
  const messages = await loadBatch(parts.db, sender, notice.id, afterId);
  await sender.send(parts, notice, messages);
  for (const group of Object.values(groupBy(messages, 'state'))) {
    const rowIds = group.map(message => message.id);
    await storeState(parts, notice, { column: sender.column, state: group[0].state, rowIds });
  }
  return messages.length < sender.batchSize ? null : messages.at(-1).id;
}

const canBroadcast = (parts, channel, notice) =>
  channel === 'push' && notice.audience?.type === 'everyone' && Boolean(parts.pushSender.sendToSchool);

/** Pushes to the whole school in one call, so that no device waits for recipient rows to be read or updated. */
async function broadcastPush(parts, notice) {
  const { column } = CHANNEL_SENDERS.push;
  const [waitingRow] = await loadBatch(parts.db, { column, batchSize: 1 }, notice.id, 0);
  if (!waitingRow) return;
  const state = await parts.pushSender
    .sendToSchool(notice.schoolId, pick(notice, 'id', 'kind', 'title', 'body', 'link'))
    .then(
      () => 'sent',
      () => 'waiting',
    );
  await storeState(parts, notice, { column, state });
}

async function closeIfDone({ db, live }, notice) {
  const [closed] = await rowsOf(
    db,
    sql`
      update notices set (failed_count, status) = (
        select count(*), case when count(*) > 0 then 'failed' else 'sent' end
        from inbox where notice_id = ${notice.id} and (push_state = 'failed' or email_state = 'failed')
      )
      where id = ${notice.id} and queued_at = ${notice.queuedAt}
        and not exists (select from inbox where notice_id = ${notice.id} and 'waiting' in (push_state, email_state))
      returning status`,
  );
  if (closed) live.publish(notice.schoolId, ['staff:notices', ...(closed.status === 'failed' ? ['staff:counts'] : [])]);
}

// The next notice is selected again for every batch, so that a cancellation preempts a long mailing.
async function drainQueue(parts, channel, shutdownSignal) {
  const cursors = new Map();
  const finishedIds = [];
  while (!shutdownSignal?.aborted) {
    const notice = await findNextNotice(parts.db, finishedIds);
    if (!notice) return;
    if (canBroadcast(parts, channel, notice)) await broadcastPush(parts, notice);
    else cursors.set(notice.id, await sendBatch(parts, CHANNEL_SENDERS[channel], notice, cursors.get(notice.id) ?? 0));
    if (cursors.get(notice.id)) continue;
    finishedIds.push(notice.id);
    await closeIfDone(parts, notice);
  }
}

/**
 * Attempts every waiting send on `channel` once, or stops after the current batch if `shutdownSignal` aborts.
 * A session-level advisory lock admits one process at a time.
 */
export const deliverQueued = (parts, channel, shutdownSignal) =>
  parts.db.connection().execute(async db => {
    const job = `deliver_${channel}`;
    const lockId = sql`hashtextextended(${job}, 0)`;
    const [{ isAcquired }] = await rowsOf(db, sql`select pg_try_advisory_lock(${lockId}) as is_acquired`);
    if (!isAcquired) return perform({ ...parts, db }, {}, ctx => ctx.enqueue(job, {}, { key: job, delayMs: 500 }));
    try {
      return await drainQueue({ ...parts, db }, channel, shutdownSignal);
    } finally {
      await sql`select pg_advisory_unlock(${lockId})`.execute(db);
    }
  });
