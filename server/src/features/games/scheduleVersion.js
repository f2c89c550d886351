import { CompiledQuery } from 'kysely';

// A row's xmin is the id of the transaction that last wrote it. This covers every table that `selectGames` reads.
const SCHEDULE_VERSION_SQL = `
  select concat(
    l.xmin, array(select xmin from games where division_id = $1), array(select xmin from teams where league_id = l.id)
  ) as version
  from leagues l
  where l.id = (select league_id from divisions where id = $1) and l.school_id = $2 and l.status <> 'draft'`;

/** Returns a value that changes whenever the result of `listGames` does, or null if that result depends on the user. */
export async function loadScheduleVersion(ctx, { divisionId, mine }) {
  if (!divisionId || mine) return null;
  const { rows } = await ctx.db.executeQuery(CompiledQuery.raw(SCHEDULE_VERSION_SQL, [divisionId, ctx.schoolId]));
  return rows[0]?.version ?? null;
}
