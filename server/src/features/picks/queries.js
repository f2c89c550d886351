import { sql } from 'kysely';
import { firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { selectGames } from '../games/queries.js';
import { loadRankingPage } from '../leaderboards/rankings.js';

const PAGE_SIZE = 12;

const selectGamesWithPicks = ctx =>
  selectGames(ctx).select(
    sql`(
      select json_build_object(
        'homeCount', count(*) filter (where team_id = g.home_team_id),
        'awayCount', count(*) filter (where team_id = g.away_team_id),
        'myTeamId', min(team_id::text) filter (where user_id = ${ctx.user.id}),
        'isCorrect', bool_or(is_correct) filter (where user_id = ${ctx.user.id})
      )
      from picks where game_id = g.id and team_id in (g.home_team_id, g.away_team_id)
    )`.as('picks'),
  );

export async function loadPickSummary(ctx, gameId) {
  const game = await firstOr404(selectGamesWithPicks(ctx).where('g.id', '=', gameId));
  return game.picks;
}

/** The games for which `isOpenForPicks` holds, soonest first. */
export function listOpenGames(ctx, { leagueId, divisionId, ...paging }) {
  const games = selectGamesWithPicks(ctx)
    .where(sql`g.status = 'scheduled' and g.home_score is null`)
    .where(sql`g.home_team_id is not null and g.away_team_id is not null`)
    .where('g.startsAt', '>', ctx.now)
    .$if(Boolean(leagueId), query => query.where('g.leagueId', '=', leagueId))
    .$if(Boolean(divisionId), query => query.where('g.divisionId', '=', divisionId));
  return page(games, { limit: PAGE_SIZE, ...paging }, { by: ['g.startsAt', 'g.id'] });
}

/** The games that the user has picked, latest start first. */
export function listPickedGames(ctx, paging) {
  const games = selectGamesWithPicks(ctx).where(
    sql`g.id = any(array(select game_id from picks where user_id = ${ctx.user.id}))`,
  );
  return page(games, { limit: PAGE_SIZE, ...paging }, { by: ['g.startsAt', 'g.id'], direction: 'desc' });
}

/** Ranks users by correct picks in `season`, or in all seasons. An entry's `gameCount` excludes void picks. */
export function loadPicksTable(ctx, { season, ...paging }) {
  const scores = sql`
    select p.user_id, count(*) filter (where p.is_correct) as value, count(p.is_correct) as game_count
    from picks p join leagues l on l.id = p.league_id
    where l.school_id = ${ctx.schoolId} ${season ? sql`and l.season = ${season}` : sql``}
    group by p.user_id`;
  return loadRankingPage(ctx, { key: ['picks', season], scores }, paging);
}
