import { sql } from 'kysely';
import { anyOf } from '../../platform/database.js';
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

const withDivisions = ctx =>
  visibleLeagues(ctx)
    .selectAll('l')
    .select([
      sql`(select team_id from memberships where league_id = l.id and user_id = ${ctx.user.id} and status = 'active')`.as(
        'myTeamId',
      ),
      sql`(
        select json_agg(json_build_object(
          'id', d.id, 'leagueId', d.league_id, 'name', d.name, 'maxTeams', d.max_teams,
          'teamCount', (select count(*) from teams where division_id = d.id and withdrawn_at is null)
        ) order by d.position)
        from divisions d where d.league_id = l.id
      )`.as('divisions'),
    ]);

export const loadLeague = (ctx, id) => firstOr404(withDivisions(ctx).where('l.id', '=', id));

export function listLeagues(ctx, { status, ...paging }) {
  const leagues = withDivisions(ctx).$if(Boolean(status), query =>
    query.where('l.status', '=', anyOf(status.split(','))),
  );
  return page(leagues, paging, { by: ['l.regCloses', 'l.id'], direction: 'desc' });
}
