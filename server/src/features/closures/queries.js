import { dayBounds } from '@pinnie/rules/time';
import { sql } from 'kysely';
import { rowsOf } from '../../platform/database.js';
import { firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { selectGames } from '../games/queries.js';

export const selectClosures = ctx =>
  ctx.db
    .selectFrom('closures')
    .selectAll()
    .select(sql`jsonb_array_length(classes)`.as('classCount'))
    .where('schoolId', '=', ctx.schoolId);

export const loadClosureRow = (ctx, id) => firstOr404(selectClosures(ctx).where('id', '=', id));

export const listClosures = (ctx, paging) =>
  page(selectClosures(ctx), { limit: 10, ...paging }, { by: ['position'], direction: 'desc' });

/** The current state of a closure's games, joined to `closure_games as cg`. */
export const selectClosureGames = (ctx, closureId) =>
  selectGames(ctx)
    .innerJoin('closureGames as cg', 'cg.gameId', 'g.id')
    .select(['cg.previousStatus', 'cg.originalStartsAt'])
    .where('cg.closureId', '=', closureId)
    .orderBy('g.startsAt')
    .orderBy('g.venue');

export async function loadClosure(ctx, id) {
  const closure = await loadClosureRow(ctx, id);
  return { ...closure, games: await selectClosureGames(ctx, id).execute() };
}

/** The names of the venues that have an unfinished game or a scheduled class on `date`. */
export async function listVenuesInUse(ctx, date) {
  const { from, to } = dayBounds(date, ctx.school.timezone);
  const isInUse = sql`school_id = ${ctx.schoolId} and starts_at >= ${from} and starts_at < ${to}
    and status in ('scheduled', 'in_progress') and venue_key is not null`;
  const rows = await rowsOf(
    ctx.db,
    sql`
      select min(venue) as name from (
        select venue, venue_key from games where ${isInUse}
        union all select venue, venue_key from fitness_classes where ${isInUse} and ends_at > ${ctx.now}
      ) events group by venue_key`,
  );
  return rows.map(row => row.name).sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));
}
