import { venueKey } from '@pinnie/rules/games';
import { dayBounds } from '@pinnie/rules/time';
import { sql } from 'kysely';
import { divisionRow, leagueRow } from '../leagues/queries.js';

const membersOf = (column, id) =>
  sql`select m.user_id from memberships m join teams t on t.id = m.team_id where m.status = 'active' and ${sql.ref(column)} = ${id}`;

/**
 * Everyone with a game, or with whatever else features answer `whoIsDue` with, in a span and optionally at a venue.
 * A game that was called off still counts, since its players are the ones that a follow-up is for.
 */
async function peopleDue(ctx, { venue, date }) {
  const span = date ? dayBounds(date, ctx.school.timezone) : { from: ctx.now, to: 'infinity' };
  const key = venue ? (venueKey(venue) ?? '') : null;
  const players = sql`
    select m.user_id from games g join memberships m on m.team_id in (g.home_team_id, g.away_team_id) and m.status = 'active'
    where g.school_id = ${ctx.schoolId} and g.starts_at >= ${span.from} and g.starts_at < ${span.to}
      ${key === null ? sql`` : sql`and g.venue_key = ${key}`}
      ${date ? sql`` : sql`and g.status in ('scheduled', 'in_progress')`}`;
  return sql.join([players, ...(await ctx.announce('whoIsDue', { ...span, venueKey: key }))], sql` union `);
}

/** A condition on `users as u` that holds for the people in an audience. */
export async function inAudience(ctx, audience) {
  const { type, refId } = audience;
  const atSchool = sql`u.school_id = ${ctx.schoolId}`;
  const among = people => sql`${atSchool} and u.id in (${people})`;
  if (type === 'league') return among(membersOf('t.leagueId', (await leagueRow(ctx, refId)).id));
  if (type === 'division') return among(membersOf('t.divisionId', (await divisionRow(ctx, refId)).id));
  return type === 'everyone' ? atSchool : among(await peopleDue(ctx, { ...audience, [type]: refId }));
}
