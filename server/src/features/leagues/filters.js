import uniq from 'lodash/uniq.js';
import { visibleLeagues } from './queries.js';

const MAX_SEASONS = 100;

/** Returns the seasons (latest first), sports and programs that the school's leagues have. */
export async function loadLeagueFilters(ctx) {
  const rows = await visibleLeagues(ctx)
    .select(eb => [
      'l.season',
      eb.fn.agg('array_agg', ['l.sport']).distinct().as('sports'),
      eb.fn.agg('array_agg', ['l.program']).distinct().as('programs'),
    ])
    .groupBy('l.season')
    .orderBy(eb => eb.fn.max('l.regCloses'), 'desc')
    .limit(MAX_SEASONS)
    .execute();
  return {
    seasons: rows.map(row => row.season),
    sports: uniq(rows.flatMap(row => row.sports)),
    programs: uniq(rows.flatMap(row => row.programs)),
  };
}
