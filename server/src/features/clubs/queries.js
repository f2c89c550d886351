import { MEMBER_STATES } from '@pinnie/rules/clubs';
import { fold } from '@pinnie/rules/text';
import { sql } from 'kysely';
import { anyOf, containing } from '../../platform/database.js';
import { firstOr404, notAllowed } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { playerColumns } from '../accounts/replies.js';

const selectClubs = ctx =>
  ctx.db
    .selectFrom('clubs as c')
    .leftJoin('clubMembers as me', join => join.onRef('me.clubId', '=', 'c.id').on('me.userId', '=', ctx.user.id))
    .selectAll('c')
    .select([
      'me.state as myState',
      sql`(${ctx.isAdmin} or me.state is not distinct from 'officer')`.as('canManage'),
      sql`(select count(*) from club_members where club_id = c.id and state <> 'requested')`.as('memberCount'),
      sql`(select count(*) from club_members where club_id = c.id and state = 'officer')`.as('officerCount'),
      sql`(case when ${ctx.isAdmin} or me.state = 'officer' then
        (select count(*) from club_members where club_id = c.id and state = 'requested') end)`.as('requestCount'),
      sql`(
        select min(starts_at) from club_events where club_id = c.id and status = 'scheduled' and starts_at > ${ctx.now}
      )`.as('nextEventAt'),
    ])
    .where('c.schoolId', '=', ctx.schoolId);

export function listClubs(ctx, { q, mine, ...paging }) {
  const clubs = selectClubs(ctx)
    .$if(Boolean(q), query => query.where('c.searchName', 'like', containing(fold(q))))
    .$if(Boolean(mine), query => query.where('me.state', 'is not', null));
  return page(clubs, paging, { by: ['c.searchName'] });
}

export const loadClub = (ctx, clubId) => firstOr404(selectClubs(ctx).where('c.id', '=', clubId));

/** Loads a club under its row lock, which serializes all writes to its members and events. */
export async function lockClub(ctx, clubId) {
  await sql`select from clubs where school_id = ${ctx.schoolId} and id = ${clubId} for no key update`.execute(ctx.db);
  return loadClub(ctx, clubId);
}

export function assertCanManage(club) {
  if (!club.canManage) throw notAllowed('clubs.officersOnly');
}

export const listUpcomingEvents = (ctx, clubId) =>
  ctx.db
    .selectFrom('clubEvents')
    .selectAll()
    .where('clubId', '=', clubId)
    .where('endsAt', '>', ctx.now)
    .orderBy('startsAt')
    .execute();

export async function loadClubDetail(ctx, clubId) {
  const club = await loadClub(ctx, clubId);
  return { ...club, events: await listUpcomingEvents(ctx, clubId) };
}

/** Selects the club's rows in `states` as `m`, with the fields of `playerReply` from `users as u`. */
const selectMembers = (ctx, clubId, states) =>
  ctx.db
    .selectFrom('clubMembers as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select(['m.state', 'm.requestedAt', ...playerColumns('u')])
    .where('m.clubId', '=', clubId)
    .where('m.state', '=', anyOf(states));

export const listUserIds = async (ctx, clubId, states) =>
  (await selectMembers(ctx, clubId, states).execute()).map(({ userId }) => userId);

/** Lists officers first. A member with a private card is visible only to the club's members and to admins. */
export async function listMembers(ctx, clubId, paging) {
  const club = await loadClub(ctx, clubId);
  const isOutsider = !ctx.isAdmin && !MEMBER_STATES.includes(club.myState);
  const members = selectMembers(ctx, clubId, MEMBER_STATES).$if(isOutsider, query =>
    query.where('u.cardPrivate', '=', false),
  );
  return page(members, paging, { by: [sql`(m.state = 'member')::int`, 'u.searchName', 'u.id'] });
}

export async function listRequests(ctx, clubId, paging) {
  assertCanManage(await loadClub(ctx, clubId));
  return page(selectMembers(ctx, clubId, ['requested']), paging, { by: ['m.requestedAt', 'u.id'] });
}
