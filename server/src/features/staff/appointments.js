import uniq from 'lodash/uniq.js';
import xor from 'lodash/xor.js';
import { anyOf, insertMany } from '../../platform/database.js';
import { againstRule, firstOr404, notAllowed, notFound } from '../../platform/errors.js';
import { adminIds, updateUser } from '../accounts/queries.js';
import { logChange } from '../changeLog/logChange.js';
import { notify } from '../notices/notify.js';
import { selectSchoolUser } from '../players/queries.js';
import { lockStaff } from '../schools/joinSchool.js';

/** Serializes staff changes, and returns the target user with their `leagueIds` and `isLastAdmin`. */
async function lockStaffMember(ctx, userId) {
  await lockStaff(ctx);
  const currentAdminIds = await adminIds(ctx);
  // The caller's own role may have been revoked while this request waited for the lock.
  if (!currentAdminIds.includes(ctx.user.id)) throw notAllowed();
  const user = await firstOr404(selectSchoolUser(ctx, userId).forNoKeyUpdate());
  const assignments = await ctx.db.selectFrom('scorekeepers').select('leagueId').where('userId', '=', userId).execute();
  return {
    ...user,
    leagueIds: assignments.map(assignment => assignment.leagueId),
    isLastAdmin: user.role === 'admin' && currentAdminIds.length === 1,
  };
}

/** `staffRole` is admin, scorekeeper or removed. A scorekeeper keeps the participant role and gains `leagues`. */
async function setStaffRole(ctx, user, staffRole, leagues) {
  const role = staffRole === 'admin' ? 'admin' : 'participant';
  const leagueIds = leagues.map(league => league.id);
  if (role === user.role && xor(leagueIds, user.leagueIds).length === 0) return;
  if (user.isLastAdmin) throw againstRule('staff.lastAdmin');

  await updateUser(ctx.db, user.id, { role });
  await ctx.db.deleteFrom('scorekeepers').where('userId', '=', user.id).execute();
  const assignments = leagueIds.map(leagueId => ({ schoolId: ctx.schoolId, userId: user.id, leagueId }));
  await insertMany(ctx.db, 'scorekeepers', assignments);

  const details = { leagues: leagues.map(league => league.name).join(', ') };
  await logChange(ctx, `staff.log.${staffRole}`, details, { subjectId: user.id, link: '/admin/staff' });
  await notify(ctx, {
    kind: 'account',
    userIds: [user.id],
    text: ({ t }) => ({
      title: t(`staff.notice.${staffRole}.title`),
      body: t(`staff.notice.${staffRole}.body`, details),
      link: staffRole === 'removed' ? '/play' : '/admin',
    }),
  });
  ctx.changed('staff:members');
  ctx.changedFor([user.id], 'me');
  ctx.afterCommit(() => ctx.parts.live.reconnect(user.id));
}

async function loadLeagues(ctx, leagueIds) {
  const leagues = await ctx.db
    .selectFrom('leagues')
    .select(['id', 'name'])
    .where('schoolId', '=', ctx.schoolId)
    .where('id', '=', anyOf(leagueIds))
    .orderBy('name')
    .execute();
  if (leagues.length < uniq(leagueIds).length) throw notFound();
  return leagues;
}

export async function appointStaffMember(ctx, userId, { role, leagueIds }) {
  const user = await lockStaffMember(ctx, userId);
  if (!user.emailProvedAt) throw againstRule('staff.unverifiedEmail');
  await setStaffRole(ctx, user, role, role === 'scorekeeper' ? await loadLeagues(ctx, leagueIds) : []);
}

export async function removeStaffMember(ctx, userId) {
  await setStaffRole(ctx, await lockStaffMember(ctx, userId), 'removed', []);
}
