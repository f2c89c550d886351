import { sql } from 'kysely';
import { anyOf, rowsOf } from '../../platform/database.js';
import { setLeagueStatus } from './status.js';

const UNPLAYED = sql`('scheduled', 'in_progress', 'postponed')`;

// A division that has games left and no championship of its own may still get one, so it keeps the league open.
const IS_DECIDED = sql`(
  exists (select from games where league_id = l.id and is_championship and status in ('final', 'forfeit'))
  and not exists (select from games where league_id = l.id and is_championship and status in ${UNPLAYED})
  and not exists (
    select from divisions d
    where d.league_id = l.id and d.bracket_id is null
      and exists (select from games where division_id = d.id and status in ${UNPLAYED})
      and not exists (select from games where division_id = d.id and is_championship)
  )
)`;

/** Returns the status that a published league has while it is not complete. */
export async function findUnfinishedStatus(ctx, leagueId) {
  const [{ status }] = await rowsOf(
    ctx.db,
    sql`
      select case
        when exists (select from brackets where league_id = ${leagueId}) then 'playoffs'
        when exists (select from games where league_id = ${leagueId}) then 'active'
        else 'open'
      end as status`,
  );
  return status;
}

/** Completes each of `leagueIds` whose last championship is decided, and reverses that unless staff closed it. */
export async function syncLeagueCompletion(ctx, leagueIds, { quiet = false } = {}) {
  const leagues = await ctx.db
    .selectFrom('leagues as l')
    .selectAll('l')
    .select(IS_DECIDED.as('isDecided'))
    .where('l.id', '=', anyOf(leagueIds))
    .where('l.closedAt', 'is', null)
    .execute();
  for (const league of leagues) {
    if (league.isDecided) await setLeagueStatus(ctx, league, 'complete', { quiet });
    else if (league.status === 'complete')
      await setLeagueStatus(ctx, league, await findUnfinishedStatus(ctx, league.id), { quiet });
  }
}
