import { venueKey } from '@pinnie/rules/games';
import { DAY_MS, dayBounds } from '@pinnie/rules/time';
import { sql } from 'kysely';
import { divisionRow, leagueRow } from '../leagues/queries.js';

const selectTeamMembers = (column, id) =>
  sql`select m.user_id from memberships m join teams t on t.id = m.team_id where m.status = 'active' and ${sql.ref(column)} = ${id}`;

/**
 * Selects everyone with a game, or with an event from a `whoIsDue` listener, on `date` and at `venue`.
 * With `date`, called-off games count, since a follow-up is for their players. Without it, only unfinished games do.
 */
async function selectAttendees(ctx, { venue, date }) {
  const range = date ? dayBounds(date, ctx.school.timezone) : { from: ctx.now, to: 'infinity' };
  const key = venue ? (venueKey(venue) ?? '') : null;
  const isInRange = date
    ? sql`g.starts_at >= ${range.from} and g.starts_at < ${range.to}`
    : sql`g.status in ('scheduled', 'in_progress') and g.starts_at > ${new Date(ctx.now - DAY_MS)} and g.ends_at > ${ctx.now}`;
  const players = sql`
    select m.user_id from games g join memberships m on m.team_id in (g.home_team_id, g.away_team_id) and m.status = 'active'
    where g.school_id = ${ctx.schoolId} and ${isInRange} ${key === null ? sql`` : sql`and g.venue_key = ${key}`}`;
  return sql.join([players, ...(await ctx.announce('whoIsDue', { ...range, venueKey: key }))], sql` union `);
}

/**
 * Returns `condition`, which selects the audience from `users as u`; `link`, the path that its notice opens; and
 * `audience`, the input with the league's `name` or with both `venue` and `date` filled in.
 */
export async function resolveAudience(ctx, input) {
  const { type, refId } = input;
  const isAtSchool = sql`u.school_id = ${ctx.schoolId}`;
  const isAmong = userIds => sql`${isAtSchool} and u.id in (${userIds})`;

  if (type === 'everyone') return { audience: { type }, condition: isAtSchool, link: null };
  if (type === 'league') {
    const league = await leagueRow(ctx, refId);
    return {
      audience: { type, refId, name: league.name },
      condition: isAmong(selectTeamMembers('t.leagueId', refId)),
      link: `/leagues/${league.id}`,
    };
  }
  if (type === 'division') {
    const division = await divisionRow(ctx, refId);
    const league = await leagueRow(ctx, division.leagueId);
    return {
      audience: { type, refId, name: `${league.name} · ${division.name}` },
      condition: isAmong(selectTeamMembers('t.divisionId', refId)),
      link: `/leagues/${league.id}`,
    };
  }
  const audience = { ...input, [type]: refId };
  return { audience, condition: isAmong(await selectAttendees(ctx, audience)), link: null };
}
