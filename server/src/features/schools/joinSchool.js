import { inDomains } from '@pinnie/rules/accounts';
import { sql } from 'kysely';
import { lock } from '../../platform/database.js';
import { againstRule, firstOr404, notAllowed } from '../../platform/errors.js';
import { adminIds, updateUser } from '../accounts/queries.js';
import { lockPlay } from '../standings/refreshStandings.js';

/** Taken by whatever removes an admin, so that two cannot each leave the other as the last. */
export const lockStaff = ctx => lock(ctx.db, `staff ${ctx.schoolId}`);

/** The first step of changing school or deleting the account. A listener may refuse, as one does for a captain. */
export async function leaveSchool(ctx) {
  await lockPlay(ctx);
  // Inserting a booking or a membership share-locks this row, so the listeners see every insert that was in flight.
  await sql`select from enrollments where school_id = ${ctx.schoolId} and user_id = ${ctx.user.id} for update`.execute(
    ctx.db,
  );
  if (ctx.isAdmin) {
    await lockStaff(ctx);
    if ((await adminIds(ctx)).every(id => id === ctx.user.id)) throw againstRule('schools.lastAdmin');
  }
  await ctx.announce('leavingSchool', { userId: ctx.user.id });
  await ctx.db.deleteFrom('scorekeepers').where('userId', '=', ctx.user.id).execute();
}

export async function enroll(ctx, user, schoolId, role = 'participant') {
  await ctx.db
    .insertInto('enrollments')
    .values({ schoolId, userId: user.id })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await updateUser(ctx.db, user.id, { schoolId, role });
  await ctx.announce('enrolled', { userId: user.id, email: user.email, schoolId });
}

export async function joinSchool(ctx, userId, schoolId) {
  const user = await firstOr404(ctx.db.selectFrom('users').selectAll().where('id', '=', userId).forNoKeyUpdate());
  if (user.schoolId === schoolId) return;
  if (user.schoolId !== (ctx.schoolId ?? null)) throw againstRule('errors.changedMeanwhile');
  const school = await firstOr404(ctx.db.selectFrom('schools').selectAll().where('id', '=', schoolId));
  if (!school.isOpen) {
    if (!inDomains(user.email, school.domains))
      throw notAllowed('schools.wrongDomain', { school: school.name, domains: school.domains.join(', ') });
    if (!user.emailProvedAt) throw notAllowed('schools.proveAddress');
  }
  if (user.schoolId) await leaveSchool(ctx);
  await enroll(ctx, user, schoolId);
  ctx.afterCommit(() => ctx.parts.live.reconnect(userId));
}
