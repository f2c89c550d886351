import { againstRule, badInput } from './errors.js';

const MAX_KEY_LENGTH = 200;

/**
 * Runs `work` once for a user's key and gives its reply, as JSON text, to every repeat. The key is claimed in the
 * write's own transaction: a repeat that races waits for it, and a refused write leaves the key free.
 */
export async function once(ctx, key, request, work) {
  if (key.length > MAX_KEY_LENGTH) throw badInput('errors.unreadable');
  const mine = eb => eb.and({ userId: ctx.user.id, key });
  const claimed = await ctx.db
    .insertInto('idempotencyKeys')
    .values({ userId: ctx.user.id, key, request, createdAt: ctx.now })
    .onConflict(conflict => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!claimed) {
    const first = await ctx.db
      .selectFrom('idempotencyKeys')
      .select(['request', 'reply'])
      .where(mine)
      .executeTakeFirstOrThrow();
    if (first.request !== request) throw againstRule('errors.keyReused');
    return first.reply ?? undefined;
  }
  const reply = await work();
  if (reply) await ctx.db.updateTable('idempotencyKeys').set({ reply }).where(mine).execute();
  return reply;
}
