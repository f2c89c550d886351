import { DEFAULT_CUP_POINTS, computeCupEntries, getCupYear } from '@pinnie/rules/groups';
import { sql } from 'kysely';
import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import differenceWith from 'lodash/differenceWith.js';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { anyOf, insertMany } from '../../platform/database.js';

/** Returns `getPointsTable(year)`. A year without a stored table inherits the latest earlier one, else the default. */
export async function loadPointsTables(ctx) {
  const tables = await ctx.db
    .selectFrom('cupTables')
    .select(['year', 'points'])
    .where('schoolId', '=', ctx.schoolId)
    .orderBy('year', 'desc')
    .execute();
  return year => tables.find(table => table.year <= year)?.points ?? DEFAULT_CUP_POINTS;
}

/** Recomputes `cup_totals` for `years`. The caller must hold `lockPlay`. */
export async function refreshCupTotals(ctx, years) {
  await sql`delete from cup_totals where school_id = ${ctx.schoolId} and year = any(${years})`.execute(ctx.db);
  await sql`
    insert into cup_totals
      (school_id, year, group_id, rank, points, adjustment_points, league_count, title_count, wins, losses, ties)
    select school_id, year, group_id, rank() over (partition by year order by sum(points) desc), sum(points),
      sum(adjustment_points), sum(league_count), sum(title_count), sum(wins), sum(losses), sum(ties)
    from (
      select school_id, year, group_id, points, 0 as adjustment_points, 1 as league_count,
        is_champion::int as title_count, wins, losses, ties
      from cup_entries where is_counted
      union all
      select school_id, year, group_id, points, points, 0, 0, 0, 0, 0 from cup_adjustments
    ) contributions
    where school_id = ${ctx.schoolId} and year = any(${years})
    group by school_id, year, group_id`.execute(ctx.db);
  ctx.changed('cup');
}

async function computeEntries(ctx, leagueIds, getPointsTable) {
  const teams = await ctx.db
    .selectFrom('teams as t')
    .innerJoin('leagues as l', 'l.id', 't.leagueId')
    .select(['t.id', 't.leagueId', 't.groupId'])
    .where('t.leagueId', '=', anyOf(leagueIds))
    .where(sql`l.is_group_league and t.group_approved and t.group_id is not null`)
    .execute();
  if (!teams.length) return [];
  const games = await ctx.db
    .selectFrom('games')
    .select(['id', 'leagueId', 'homeTeamId', 'awayTeamId', 'startsAt', 'status'])
    .select(['homeScore', 'awayScore', 'forfeitedBy', 'isChampionship'])
    .where('leagueId', '=', anyOf(leagueIds))
    .where('status', 'in', ['final', 'forfeit'])
    .orderBy('startsAt')
    .execute();

  const teamsByLeague = groupBy(teams, 'leagueId');
  return Object.entries(groupBy(games, 'leagueId')).flatMap(([leagueId, leagueGames]) => {
    // The first result decides the year, so a league that runs past August 1 counts toward one cup.
    const year = getCupYear(leagueGames[0].startsAt, ctx.school.timezone);
    const entries = computeCupEntries(teamsByLeague[leagueId] ?? [], leagueGames, getPointsTable(year));
    return entries.map(entry => ({ ...entry, schoolId: ctx.schoolId, leagueId, year }));
  });
}

const STORED_LINES = sql`(
  select json_agg(line) from (select game_id as "gameId", kind, points from cup_points where team_id = e.team_id) line
)`.as('lines');

const loadStoredEntries = (ctx, leagueIds) =>
  ctx.db
    .selectFrom('cupEntries as e')
    .selectAll()
    .select(STORED_LINES)
    .where('leagueId', '=', anyOf(leagueIds))
    .execute();

const sortLines = entry => ({ ...entry, lines: sortBy(entry.lines, 'gameId', 'kind') });
const isSameEntry = (a, b) => a.teamId === b.teamId && isEqual(sortLines(a), sortLines(b));

/** Writes only the entries that differ, since one result changes few of a league's teams. */
async function replaceChangedEntries({ db, schoolId }, storedEntries, entries) {
  const changedEntries = differenceWith(entries, storedEntries, isSameEntry);
  const outdatedEntries = differenceBy(storedEntries, difference(entries, changedEntries), 'teamId');
  const entryRows = changedEntries.map(entry => omit(entry, 'lines'));
  const lineRows = changedEntries.flatMap(({ teamId, lines }) => lines.map(line => ({ ...line, schoolId, teamId })));
  await db
    .deleteFrom('cupEntries')
    .where('teamId', '=', anyOf(outdatedEntries.map(entry => entry.teamId)))
    .execute();
  await insertMany(db, 'cupEntries', entryRows);
  await insertMany(db, 'cupPoints', lineRows);
}

/** Recomputes the cup entries, point lines and totals that derive from `leagueIds`. The caller must hold `lockPlay`. */
export async function refreshCup(ctx, leagueIds) {
  const { schoolId } = ctx;
  const getPointsTable = await loadPointsTables(ctx);
  const entries = await computeEntries(ctx, leagueIds, getPointsTable);
  const storedEntries = await loadStoredEntries(ctx, leagueIds);
  const years = uniq([...storedEntries, ...entries].map(({ year }) => year));
  if (!years.length) return;

  await replaceChangedEntries(ctx, storedEntries, entries);
  // Storing an inherited table isolates this year from later edits to the year that it was inherited from.
  const tableRows = years.map(year => ({ schoolId, year, points: getPointsTable(year) }));
  await insertMany(ctx.db, 'cupTables', tableRows, sql`on conflict do nothing`);
  await refreshCupTotals(ctx, years);
}
