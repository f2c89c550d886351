import { addMinutes } from '@pinnie/rules/time';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { anyOf, rowsOf } from '../../platform/database.js';
import { perform } from '../../platform/transaction.js';
import { CHANNEL_SENDERS } from './channels.js';

const RETRY_MINUTES = 30;

const queuedNotices = db =>
  db
    .selectFrom('notices as n')
    .innerJoin('schools as c', 'c.id', 'n.schoolId')
    .selectAll('n')
    .select('c.name as schoolName')
    .where('n.status', '=', sql.lit('queued'))
    .orderBy('n.isUrgent', 'desc')
    .orderBy('n.sentAt');

const nextBatch = (db, { column, batchSize, needsAddress }, noticeId, afterId) =>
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

async function storeStates(db, column, notice, messages, now) {
  const hasRunOut = now > addMinutes(notice.queuedAt, RETRY_MINUTES);
  for (const alike of Object.values(groupBy(messages, 'state'))) {
    const { state } = alike[0];
    if (state === 'waiting' && !hasRunOut) continue;
    await db
      .updateTable('inbox')
      .set(column, state === 'waiting' ? 'failed' : state)
      .where('noticeId', '=', notice.id)
      .where('id', '=', anyOf(alike.map(message => message.id)))
      .execute();
  }
}

async function closeIfDone(parts, db, notice) {
  const some = state =>
    sql`exists (select from inbox where notice_id = ${notice.id} and ${state} in (push_state, email_state))`;
  const closed = await db
    .updateTable('notices')
    .set({ status: sql`case when ${some('failed')} then 'failed' else 'sent' end` })
    .where('id', '=', notice.id)
    .where(sql`not ${some('waiting')}`)
    .returning('id')
    .executeTakeFirst();
  if (closed) parts.live.publish(notice.schoolId, ['staff:notices']);
}

// The next notice is chosen again for every batch, so that a cancellation overtakes a long mailing.
async function drain(parts, db, sender) {
  const reached = new Map();
  const finished = [];
  for (;;) {
    const notice = await queuedNotices(db)
      .where('n.id', '!=', sql`all(${finished})`)
      .limit(1)
      .executeTakeFirst();
    if (!notice) return;
    const messages = await nextBatch(db, sender, notice.id, reached.get(notice.id) ?? 0);
    await sender.send(parts, notice, messages);
    await storeStates(db, sender.column, notice, messages, parts.clock.now());
    reached.set(notice.id, messages.at(-1)?.id);
    if (messages.length < sender.batchSize) {
      finished.push(notice.id);
      await closeIfDone(parts, db, notice);
    }
  }
}

/** Tries once everything that waits on a channel. One process does so at a time, under a lock that dies with it. */
export const deliver = (parts, channel) =>
  parts.db.connection().execute(async db => {
    const job = `deliver_${channel}`;
    const lockId = sql`hashtextextended(${job}, 0)`;
    const [{ isMine }] = await rowsOf(db, sql`select pg_try_advisory_lock(${lockId}) as is_mine`);
    if (!isMine) return perform({ ...parts, db }, {}, ctx => ctx.enqueue(job, {}, { key: job, delayMs: 500 }));
    try {
      return await drain(parts, db, CHANNEL_SENDERS[channel]);
    } finally {
      await sql`select pg_advisory_unlock(${lockId})`.execute(db);
    }
  });
