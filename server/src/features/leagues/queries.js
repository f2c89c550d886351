import { sql } from 'kysely';
import { anyOf, containing } from '../../platform/database.js';
import { firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';

/** The school's leagues as `l`, without drafts unless the reader is an admin or a job. */
export const visibleLeagues = ctx =>
  ctx.db
    .selectFrom('leagues as l')
    .where('l.schoolId', '=', ctx.schoolId)
    .$if(Boolean(ctx.user) && !ctx.isAdmin, query => query.where('l.status', '!=', 'draft'));

/** A league's row, or a 404. */
export const leagueRow = (ctx, id) => firstOr404(visibleLeagues(ctx).selectAll('l').where('l.id', '=', id));

/** A division's row, or a 404. */
export const divisionRow = (ctx, id) =>
  firstOr404(
    visibleLeagues(ctx).innerJoin('divisions as d', 'd.leagueId', 'l.id').selectAll('d').where('d.id', '=', id),
  );

const DIVISIONS = sql`(
  select json_agg(json_build_object(
    'id', d.id, 'leagueId', d.league_id, 'name', d.name, 'maxTeams', d.max_teams, 'bracketId', d.bracket_id,
    'nights', d.nights, 'fromTime', to_char(d.from_time, 'HH24:MI'), 'toTime', to_char(d.to_time, 'HH24:MI'),
    'teamCount', (select count(*) from teams where division_id = d.id and withdrawn_at is null)
  ) order by d.position)
  from divisions d where d.league_id = l.id
)`;

/** `visibleLeagues` with the fields of `leagueReply`. */
export function selectLeagues(ctx) {
  const myTeamId = sql`(
    select team_id from memberships where league_id = l.id and user_id = ${ctx.user?.id ?? null} and status = 'active'
  )`;
  const myDivisionId = sql`(select division_id from teams where id = ${myTeamId})`;
  return visibleLeagues(ctx)
    .selectAll('l')
    .select([myTeamId.as('myTeamId'), myDivisionId.as('myDivisionId'), DIVISIONS.as('divisions')]);
}

export const loadLeague = (ctx, id) => firstOr404(selectLeagues(ctx).where('l.id', '=', id));

export function listLeagues(ctx, { status, sport, season, program, q, ...paging }) {
  const leagues = selectLeagues(ctx).where(eb =>
    eb.and(
      [
        status && eb('l.status', '=', anyOf(status.split(','))),
        sport && eb('l.sport', '=', sport),
        season && eb('l.season', '=', season),
        program && eb('l.program', '=', program),
        q && eb(sql`concat_ws(' ', l.name, l.season, l.sport)`, 'ilike', containing(q)),
      ].filter(Boolean),
    ),
  );
  return page(leagues, paging, { by: ['l.regCloses', 'l.id'], direction: 'desc' });
}
