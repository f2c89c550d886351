import { HONORS } from '@pinnie/rules/awards';
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { anyOf } from '../../platform/database.js';
import { page } from '../../platform/paging.js';
import { playerColumns } from '../accounts/replies.js';
import { selectGames } from '../games/queries.js';
import { leagueRow } from '../leagues/queries.js';
import { describeAwards } from './describeAwards.js';

const isDecidedChampionship = alias => sql.raw(`${alias}.is_championship and ${alias}.status in ('final', 'forfeit')`);

/** The winning team's id of the finished game under `alias`, or null after a double forfeit. */
const selectWinnerId = alias =>
  sql.raw(`case
    when ${alias}.forfeited_by = 'away' then ${alias}.home_team_id
    when ${alias}.forfeited_by = 'home' then ${alias}.away_team_id
    when ${alias}.status = 'final' and ${alias}.home_score > ${alias}.away_score then ${alias}.home_team_id
    when ${alias}.status = 'final' and ${alias}.home_score < ${alias}.away_score then ${alias}.away_team_id
  end`);

const selectYear = ctx => sql`extract(year from g.starts_at at time zone ${ctx.school.timezone})::int`;

/** One row for each champion: the team `t`, its league `l` and the last championship game `g` that it won. */
const selectChampionships = ctx =>
  ctx.db
    .selectFrom('games as g')
    .innerJoin('teams as t', join => join.on('t.id', '=', selectWinnerId('g')))
    .innerJoin('leagues as l', 'l.id', 'g.leagueId')
    .where('g.schoolId', '=', ctx.schoolId)
    .where('l.status', '!=', 'draft')
    .where(isDecidedChampionship('g')).where(sql`not exists (
      select from games later
      where later.league_id = g.league_id and later.starts_at > g.starts_at
        and ${isDecidedChampionship('later')} and ${selectWinnerId('later')} = t.id
    )`);

const selectTrophies = ctx =>
  selectChampionships(ctx)
    .innerJoin('divisions as d', 'd.id', 't.divisionId')
    .leftJoin('groups as o', join => join.onRef('o.id', '=', 't.groupId').on('t.groupApproved', '=', true))
    .select(['g.id as gameId', 'g.startsAt as earnedAt', selectYear(ctx).as('year')])
    .select(['l.id as leagueId', 'l.name as leagueName', 'l.sport', 'l.season', 'd.name as divisionName'])
    .select(['t.id as teamId', 't.name as teamName', 't.color as teamColor', 't.wins', 't.losses', 't.ties'])
    .select('o.name as groupName');

export function listTrophies(ctx, { year, sport, teamId, groupId, ...paging }) {
  const trophies = selectTrophies(ctx)
    .$if(Boolean(year), query => query.where(selectYear(ctx), '=', year))
    .$if(Boolean(sport), query => query.where('l.sport', '=', sport))
    .$if(Boolean(teamId), query => query.where('t.id', '=', teamId))
    .$if(Boolean(groupId), query => query.where('o.id', '=', groupId))
    .whereRef('t.leagueId', '=', 'g.leagueId');
  return page(trophies, paging, { by: ['g.startsAt', 'g.id'], direction: 'desc' });
}

export async function loadTrophyFilters(ctx) {
  const rows = await selectChampionships(ctx)
    .select(['l.sport', selectYear(ctx).as('year')])
    .distinct()
    .orderBy('year', 'desc')
    .execute();
  return { years: uniq(rows.map(row => row.year)), sports: uniq(rows.map(row => row.sport)).sort() };
}

async function listLeagueHonors(ctx, leagueId) {
  const rows = await ctx.db
    .selectFrom('awards as a')
    .innerJoin('users as u', 'u.id', 'a.userId')
    .innerJoin('teams as t', 't.id', 'a.teamId')
    .select(['a.id', 'a.kind', 'a.code', 'a.value', 'a.teamId', 't.name as teamName', 't.color as teamColor'])
    .select(playerColumns('u'))
    .where(eb => eb.and({ 'a.leagueId': leagueId, 'a.kind': 'honor' }))
    .orderBy('u.searchName')
    .execute();
  const honors = rows.map(row => ({ ...row, player: row.cardPrivate && row.userId !== ctx.user.id ? null : row }));
  return describeAwards(
    ctx,
    sortBy(honors, honor => Object.keys(HONORS).indexOf(honor.code)),
  );
}

/** A league's champions, each with its roster at the final and its finished games, and the league's honors. */
export async function loadLeagueTrophies(ctx, leagueId) {
  const league = await leagueRow(ctx, leagueId);
  const trophies = await selectTrophies(ctx).where('g.leagueId', '=', leagueId).orderBy('d.position').execute();
  const teamIds = trophies.map(trophy => trophy.teamId);
  const rosterRows = await ctx.db
    .selectFrom('gamePlayers as p')
    .leftJoin('users as u', 'u.id', 'p.userId')
    .select(['p.id', 'p.gameId', 'p.teamId', 'p.wasCaptain', ...playerColumns('u')])
    .where('p.gameId', '=', anyOf(trophies.map(trophy => trophy.gameId)))
    .where('p.onRoster', '=', true)
    .orderBy('p.wasCaptain', 'desc')
    .orderBy('u.searchName')
    .execute();
  const games = await selectGames(ctx)
    .where(eb => eb('g.homeTeamId', '=', anyOf(teamIds)).or('g.awayTeamId', '=', anyOf(teamIds)))
    .where('g.status', 'in', ['final', 'forfeit'])
    .orderBy('g.startsAt')
    .execute();

  return {
    league,
    champions: trophies.map(trophy => ({
      ...trophy,
      roster: rosterRows.filter(row => row.gameId === trophy.gameId && row.teamId === trophy.teamId),
      games: games.filter(game => [game.homeTeamId, game.awayTeamId].includes(trophy.teamId)),
    })),
    honors: await listLeagueHonors(ctx, leagueId),
  };
}
