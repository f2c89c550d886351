import { GAME_STATUSES, SIDES } from '@pinnie/rules/games';
import { dayBounds } from '@pinnie/rules/time';
import { sql } from 'kysely';
import intersection from 'lodash/intersection.js';
import uniq from 'lodash/uniq.js';
import { firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { playerColumns } from '../accounts/replies.js';
import { divisionRow, visibleLeagues } from '../leagues/queries.js';
import { mayScore } from './permissions.js';

/** Returns SQL for the fields of `crestReply` as JSON. `row_to_json` takes less time than `json_build_object`. */
export const buildCrestSql = teamIdColumn => `(
  select row_to_json(crest) from (select id, name, color, wins, losses, ties, rank from teams where id = ${teamIdColumn}) crest
)`;

// One piece of SQL, since building twenty column references costs more than running the query.
const GAME_COLUMNS = sql.raw(`
  g.id, g.league_id, l.name as league_name, l.sport, g.division_id, g.home_team_id, g.away_team_id, g.starts_at, g.ends_at,
  g.venue, g.status, g.status_reason, g.home_score, g.away_score, g.forfeited_by, g.is_playoff, g.is_championship,
  g.version, ${SIDES.map(side => `${buildCrestSql(`g.${side}_team_id`)} as ${side}`)}`);

/** The school's games as `g`, joined to their leagues as `l`, with the fields of `gameReply`. */
export const selectGames = ctx =>
  visibleLeagues(ctx)
    .innerJoin('games as g', 'g.leagueId', 'l.id')
    .select(GAME_COLUMNS)
    .where('g.schoolId', '=', ctx.schoolId);

export const loadGame = (ctx, id) => firstOr404(selectGames(ctx).where('g.id', '=', id));

export const teamIdsOf = games => uniq(games.flatMap(game => [game.homeTeamId, game.awayTeamId]).filter(Boolean));

/** A condition on `g`: one of this person's teams plays in it. */
export function playedBy(userId) {
  const teamIds = sql`any(array(select team_id from memberships where user_id = ${userId} and status = 'active'))`;
  return sql`(g.home_team_id = ${teamIds} or g.away_team_id = ${teamIds})`;
}

/** A condition on `g`. The statuses are literals, because a cached plan can use a partial index only with those. */
function matchStatuses(statuses) {
  const literals = intersection(GAME_STATUSES, statuses).map(status => sql.lit(status));
  return literals.length ? sql`g.status in (${sql.join(literals)})` : sql`false`;
}

export async function listGames(ctx, { divisionId, leagueId, teamId, mine, status, date, from, to, order, ...paging }) {
  const span = date ? dayBounds(date, ctx.school.timezone) : { from, to };
  const games = selectGames(ctx).where(eb =>
    eb.and(
      [
        divisionId && eb('g.divisionId', '=', divisionId),
        leagueId && eb('g.leagueId', '=', leagueId),
        teamId && eb('g.homeTeamId', '=', teamId).or('g.awayTeamId', '=', teamId),
        mine && playedBy(ctx.user.id),
        status && matchStatuses(status.split(',')),
        span.from && eb('g.startsAt', '>=', span.from),
        span.to && eb('g.startsAt', '<', span.to),
      ].filter(Boolean),
    ),
  );
  const gamePage = await page(games, paging, { by: ['g.startsAt', 'g.id'], direction: order });
  // An unknown divisionId also gives an empty page, and must be a 404.
  if (divisionId && !gamePage.items.length) await divisionRow(ctx, divisionId);
  return gamePage;
}

export async function loadGameDetail(ctx, id) {
  const game = await loadGame(ctx, id);
  const boxScore = await ctx.db
    .selectFrom('gamePlayers as p')
    .leftJoin('users as u', 'u.id', 'p.userId')
    .select(['p.id', 'p.teamId', 'p.statValues as values', ...playerColumns('u')])
    .where('p.gameId', '=', id)
    .where(eb => eb('p.result', 'is not', null).or('p.statValues', 'is not', null))
    .orderBy('u.searchName')
    .execute();
  const formerPlayer = ctx.t('rules.accounts.formerPlayer');
  return {
    ...game,
    canScore: await mayScore(ctx, game),
    boxScore: boxScore.map(line => ({ ...line, displayName: line.displayName ?? formerPlayer })),
  };
}
