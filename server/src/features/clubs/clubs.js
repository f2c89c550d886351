import { MEMBER_STATES } from '@pinnie/rules/clubs';
import { fold } from '@pinnie/rules/text';
import { logChange } from '../changeLog/logChange.js';
import { notifyAboutClub, publishClubChange } from './notices.js';
import { listUserIds, loadClub, lockClub } from './queries.js';

/** Records `clubs.log.<action>` if the caller is an admin. An officer's actions are not staff actions. */
export async function logClubChange(ctx, action, club, { subjectId, title } = {}) {
  if (!ctx.isAdmin) return;
  await logChange(ctx, `clubs.log.${action}`, { club: club.name, title }, { subjectId, link: `/clubs/${club.id}` });
}

export async function createClub(ctx, fields) {
  const club = await ctx.db
    .insertInto('clubs')
    .values({ ...fields, schoolId: ctx.schoolId, searchName: fold(fields.name) })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
  await logClubChange(ctx, 'created', club);
  publishClubChange(ctx, club.id);
  return loadClub(ctx, club.id);
}

export async function updateClub(ctx, clubId, fields) {
  const club = { ...(await lockClub(ctx, clubId)), ...fields };
  await ctx.db
    .updateTable('clubs')
    .set({ ...fields, searchName: fold(fields.name) })
    .where('id', '=', clubId)
    .execute();
  await logClubChange(ctx, 'updated', club);
  publishClubChange(ctx, clubId);
  return club;
}

export async function deleteClub(ctx, clubId) {
  const club = await lockClub(ctx, clubId);
  const userIds = await listUserIds(ctx, clubId, MEMBER_STATES);
  await ctx.db.deleteFrom('clubs').where('id', '=', clubId).execute();
  await notifyAboutClub(ctx, club, 'deleted', userIds, { link: '/clubs' });
  await ctx.announce('playersChanged', { userIds });
  await logChange(ctx, 'clubs.log.deleted', { club: club.name });
  publishClubChange(ctx, clubId);
}
