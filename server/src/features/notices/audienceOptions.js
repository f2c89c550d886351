import { venueKey } from '@pinnie/rules/games';
import { DAY_MS } from '@pinnie/rules/time';
import { sql } from 'kysely';
import uniqBy from 'lodash/uniqBy.js';
import { rowsOf } from '../../platform/database.js';
import { listVenues } from '../venues/queries.js';

const MAX_LEAGUES = 200;
const COMPLETE_LEAGUE_MAX_AGE_MS = 180 * DAY_MS;

const listLeagues = ctx =>
  rowsOf(
    ctx.db,
    sql`
      select l.id, l.name, l.season, (
        select json_agg(json_build_object('id', id, 'name', name) order by position) from divisions where league_id = l.id
      ) as divisions
      from leagues l
      where l.school_id = ${ctx.schoolId} and l.status <> 'draft'
        and (l.status <> 'complete' or l.reg_closes > ${new Date(ctx.now - COMPLETE_LEAGUE_MAX_AGE_MS)})
      order by l.status = 'complete', l.name limit ${MAX_LEAGUES}`,
  );

const listClassVenues = ctx =>
  rowsOf(
    ctx.db,
    sql`
      select distinct venue as name from fitness_classes
      where school_id = ${ctx.schoolId} and starts_at > ${new Date(ctx.now - DAY_MS)} and venue_key is not null
      order by name`,
  );

/** The leagues and venues that the composer offers: current and recent leagues, and the venues of games and classes. */
export async function listAudienceOptions(ctx) {
  const [leagues, gameVenues, classVenues] = await Promise.all([
    listLeagues(ctx),
    listVenues(ctx),
    listClassVenues(ctx),
  ]);
  const venueNames = [...gameVenues, ...classVenues].map(venue => venue.name);
  return { leagues, venues: uniqBy(venueNames, venueKey) };
}
