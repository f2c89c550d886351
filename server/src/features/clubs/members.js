import { againstRule, notAllowed } from '../../platform/errors.js';
import { loadSchoolUser } from '../teams/queries.js';
import { logClubChange } from './clubs.js';
import { notifyAboutClub, publishClubChange } from './notices.js';
import { assertCanManage, listUserIds, loadClub, lockClub } from './queries.js';

async function getMemberState(ctx, clubId, userId) {
  const member = await ctx.db
    .selectFrom('clubMembers')
    .select('state')
    .where(eb => eb.and({ clubId, userId }))
    .executeTakeFirst();
  return member?.state;
}

export async function requestMembership(ctx, clubId) {
  const club = await lockClub(ctx, clubId);
  if (club.myState) return club;
  await ctx.db
    .insertInto('clubMembers')
    .values({ schoolId: ctx.schoolId, clubId, userId: ctx.user.id, state: 'requested', requestedAt: ctx.now })
    .execute();
  await notifyAboutClub(ctx, club, 'requested', await listUserIds(ctx, clubId, ['officer']), { subject: ctx.user });
  publishClubChange(ctx, clubId);
  return loadClub(ctx, clubId);
}

/** An officer may only approve a request. An admin may also appoint any user of the school as officer, or demote one. */
export async function setMemberState(ctx, clubId, userId, state) {
  const club = await lockClub(ctx, clubId);
  assertCanManage(club);
  await loadSchoolUser(ctx, userId);
  const previousState = await getMemberState(ctx, clubId, userId);
  if (previousState === state) return;
  if (!ctx.isAdmin && [previousState, state].includes('officer')) throw notAllowed('clubs.staffNameOfficers');
  if (!previousState && state === 'member') throw againstRule('clubs.requestWithdrawn');

  await ctx.db
    .insertInto('clubMembers')
    .values({ schoolId: ctx.schoolId, clubId, userId, state, requestedAt: ctx.now, joinedAt: ctx.now })
    .onConflict(conflict =>
      conflict
        .columns(['clubId', 'userId'])
        .doUpdateSet(eb => ({ state, joinedAt: eb.fn.coalesce('clubMembers.joinedAt', 'excluded.joinedAt') })),
    )
    .execute();

  const memberAction = previousState === 'officer' ? 'demoted' : 'approved';
  const action = state === 'officer' ? 'appointed' : memberAction;
  await notifyAboutClub(ctx, club, action, [userId]);
  await logClubChange(ctx, action, club, { subjectId: userId });
  await ctx.announce('playersChanged', { userIds: [userId] });
  publishClubChange(ctx, clubId);
}

/** For the caller's own `userId`, withdraws the request or leaves. For another's, declines the request or removes. */
export async function removeMember(ctx, clubId, userId) {
  const club = await lockClub(ctx, clubId);
  const isSelf = userId === ctx.user.id;
  if (!isSelf) assertCanManage(club);
  const state = await getMemberState(ctx, clubId, userId);
  if (!state) return;
  if (state === 'officer' && !isSelf && !ctx.isAdmin) throw notAllowed('clubs.staffNameOfficers');

  await ctx.db
    .deleteFrom('clubMembers')
    .where(eb => eb.and({ clubId, userId }))
    .execute();
  if (!isSelf) {
    const action = state === 'requested' ? 'declined' : 'removed';
    await notifyAboutClub(ctx, club, action, [userId]);
    await logClubChange(ctx, action, club, { subjectId: userId });
  }
  if (state !== 'requested') await ctx.announce('playersChanged', { userIds: [userId] });
  publishClubChange(ctx, clubId);
}
