import { formatCupYear, getCupYear } from '@pinnie/rules/groups';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { csvFile } from '../../platform/csv.js';
import { firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { selectGames } from '../games/queries.js';
import { selectGroupTeams } from './affiliations.js';
import { loadGroup } from './groups.js';
import { loadPointsTables } from './refreshCup.js';

const TOTAL_COLUMNS = ['leagueCount', 'wins', 'losses', 'ties', 'titleCount', 'adjustmentPoints', 'points'];

const getCurrentYear = ctx => getCupYear(ctx.now, ctx.school.timezone);

/** Lists the ranked groups of `year`, followed by the active groups that have no points, whose `rank` is null. */
const listStandings = (ctx, year) =>
  ctx.db
    .selectFrom('groups as g')
    .leftJoin('cupTotals as total', join => join.onRef('total.groupId', '=', 'g.id').on('total.year', '=', year))
    .selectAll('g')
    .select(['total.rank', ...TOTAL_COLUMNS.map(name => sql`coalesce(${sql.ref(`total.${name}`)}, 0)`.as(name))])
    .select(
      sql`g.id in (
        select t.group_id from memberships m join teams t on t.id = m.team_id
        where m.user_id = ${ctx.user.id} and m.status = 'active' and t.group_approved and t.group_id is not null
      )`.as('isMine'),
    )
    .where('g.schoolId', '=', ctx.schoolId)
    .where(sql`(total.rank is not null or not g.is_archived)`)
    .orderBy('total.rank')
    .orderBy(sql`lower(g.name)`)
    .execute();

export async function loadCup(ctx, year = getCurrentYear(ctx)) {
  const yearRows = await ctx.db
    .selectFrom('cupTotals')
    .select('year')
    .distinct()
    .where('schoolId', '=', ctx.schoolId)
    .execute();
  const currentYear = getCurrentYear(ctx);
  const getPointsTable = await loadPointsTables(ctx);
  return {
    year,
    currentYear,
    years: uniq([currentYear, year, ...yearRows.map(row => row.year)]).sort((a, b) => b - a),
    pointsTable: getPointsTable(year),
    items: await listStandings(ctx, year),
  };
}

export async function exportCup(ctx, year = getCurrentYear(ctx)) {
  const columns = ['rank', 'name', ...TOTAL_COLUMNS];
  const header = columns.map(column => ctx.t(`groups.columns.${column}`));
  const rows = (await listStandings(ctx, year)).map(row => columns.map(column => row[column]));
  return csvFile(`cup-${formatCupYear(year)}`, header, rows);
}

const selectAdjustments = (ctx, year) =>
  ctx.db
    .selectFrom('cupAdjustments as a')
    .innerJoin('groups as g', 'g.id', 'a.groupId')
    .selectAll('a')
    .select(['g.name as groupName', 'g.color as groupColor'])
    .where('a.schoolId', '=', ctx.schoolId)
    .where('a.year', '=', year);

export const listAdjustments = (ctx, { year = getCurrentYear(ctx), ...paging }) =>
  page(selectAdjustments(ctx, year), paging, { by: ['a.createdAt', 'a.id'], direction: 'desc' });

export const listGroupAdjustments = (ctx, groupId, year) =>
  selectAdjustments(ctx, year).where('a.groupId', '=', groupId).orderBy('a.createdAt', 'desc').execute();

/** Loads a group with its totals for every year (`history`), and the entries and adjustments of `year`. */
export async function loadGroupDetail(ctx, groupId, year = getCurrentYear(ctx)) {
  const group = await loadGroup(ctx, groupId);
  const history = await ctx.db
    .selectFrom('cupTotals')
    .selectAll()
    .where('groupId', '=', groupId)
    .orderBy('year', 'desc')
    .execute();
  const entries = await selectGroupTeams(ctx)
    .innerJoin('cupEntries as e', 'e.teamId', 't.id')
    .select(['e.points', 'e.wins', 'e.losses', 'e.ties', 'e.isChampion', 'e.isCounted'])
    .where('e.groupId', '=', groupId)
    .where('e.year', '=', year)
    .orderBy('l.regCloses', 'desc')
    .orderBy('l.id')
    .orderBy('e.isCounted', 'desc')
    .execute();
  const adjustments = await listGroupAdjustments(ctx, groupId, year);
  return { ...group, year, currentYear: getCurrentYear(ctx), history, entries, adjustments };
}

export async function listGroupTeams(ctx, groupId, paging) {
  await loadGroup(ctx, groupId);
  const teams = selectGroupTeams(ctx).select(['t.wins', 't.losses', 't.ties']).where('t.groupId', '=', groupId);
  return page(teams, paging, { by: ['t.createdAt', 't.id'], direction: 'desc' });
}

/** Lists a team's point lines in game order, each with the game that it derives from. */
export async function listPointLines(ctx, teamId) {
  await firstOr404(selectGroupTeams(ctx).where('t.id', '=', teamId));
  const rows = await selectGames(ctx)
    .innerJoin('cupPoints as p', 'p.gameId', 'g.id')
    .select(['p.kind', 'p.points'])
    .where('p.teamId', '=', teamId)
    .orderBy('g.startsAt')
    .orderBy(sql`p.kind <> 'entry'`)
    .orderBy(sql`p.kind in ('champion', 'runnerUp')`)
    .execute();
  return { items: rows.map(({ kind, points, ...game }) => ({ kind, points, game })) };
}
