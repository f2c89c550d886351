import { dayBounds } from '@pinnie/rules/time';
import { againstRule, badInput, firstOr404 } from '../../platform/errors.js';
import { keyedHash } from '../../platform/secrets.js';
import { updatePendingEjections } from './ejections.js';
import { matchActiveSuspensions, selectSchoolUser } from './queries.js';
import { reportDiscipline } from './reportDiscipline.js';

const MAX_LISTED_SUSPENSIONS = 100;

const hashAddress = (ctx, email) => keyedHash(ctx.parts.settings, 'suspension', email);

export const listSuspensions = (ctx, userId) =>
  ctx.db
    .selectFrom('suspensions')
    .select(['id', 'reason', 'startsAt', 'endsAt', matchActiveSuspensions(ctx).as('isActive')])
    .where('schoolId', '=', ctx.schoolId)
    .where('userId', '=', userId)
    .orderBy('startsAt', 'desc')
    .limit(MAX_LISTED_SUSPENSIONS)
    .execute();

// startsAt is not compared, because a concurrent request may have committed one that is later than ctx.now.
const endActiveSuspensions = (ctx, userId) =>
  ctx.db
    .updateTable('suspensions')
    .set({ endsAt: ctx.now })
    .where('schoolId', '=', ctx.schoolId)
    .where('userId', '=', userId)
    .where(eb => eb('endsAt', 'is', null).or('endsAt', '>', ctx.now))
    .returning('id')
    .execute();

/** Suspends a player from all sports. It replaces any active suspension, and decides their pending ejections. */
export async function suspendPlayer(ctx, userId, { lastDate, reason }) {
  const user = await firstOr404(selectSchoolUser(ctx, userId).forNoKeyUpdate());
  const endsAt = lastDate ? dayBounds(lastDate, ctx.school.timezone).to : null;
  if (endsAt && endsAt <= ctx.now) throw badInput('players.pastDate', { field: 'lastDate' });

  await endActiveSuspensions(ctx, userId);
  await updatePendingEjections(ctx).where('userId', '=', userId).execute();
  const addressHash = hashAddress(ctx, user.email);
  const suspension = await ctx.db
    .insertInto('suspensions')
    .values({ schoolId: ctx.schoolId, userId, addressHash, reason, startsAt: ctx.now, endsAt })
    .returningAll()
    .executeTakeFirst();
  await reportDiscipline(ctx, userId, 'suspended');
  return { ...suspension, isActive: true };
}

export async function reinstatePlayer(ctx, userId) {
  await firstOr404(selectSchoolUser(ctx, userId).forNoKeyUpdate());
  const endedSuspensions = await endActiveSuspensions(ctx, userId);
  if (endedSuspensions.length === 0) throw againstRule('players.notSuspended');
  await reportDiscipline(ctx, userId, 'reinstated');
}

/** Attaches the active suspension of a deleted account to a new account with the same `email`. */
export async function reattachSuspensions(ctx, { userId, email, schoolId }) {
  await ctx.db
    .updateTable('suspensions')
    .set({ userId })
    .where(matchActiveSuspensions({ schoolId, now: ctx.now }))
    .where('addressHash', '=', hashAddress(ctx, email))
    .where('userId', 'is', null)
    .execute();
}

/** Deletes an account's ended suspensions. An active one keeps only its dates and `addressHash`. */
export async function anonymizeSuspensions(ctx, { userId }) {
  await ctx.db.deleteFrom('suspensions').where('userId', '=', userId).where('endsAt', '<=', ctx.now).execute();
  await ctx.db.updateTable('suspensions').set({ reason: '' }).where('userId', '=', userId).execute();
}
