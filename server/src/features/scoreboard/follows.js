import { MAX_FOLLOWED_TEAMS } from '@pinnie/rules/scoreboard';
import { sql } from 'kysely';
import { anyOf, lock } from '../../platform/database.js';
import { againstRule, firstOr404 } from '../../platform/errors.js';
import { selectGames } from '../games/queries.js';
import { visibleLeagues } from '../leagues/queries.js';

const selectFollowedTeams = ctx =>
  visibleLeagues(ctx)
    .innerJoin('teams as t', 't.leagueId', 'l.id')
    .innerJoin('teamFollows as f', 'f.teamId', 't.id')
    .where('f.userId', '=', ctx.user.id)
    .where('l.status', '!=', 'complete');

export const loadFollow = (ctx, teamId) =>
  firstOr404(
    visibleLeagues(ctx)
      .innerJoin('teams as t', 't.leagueId', 'l.id')
      .select(
        sql`exists (select from team_follows where team_id = t.id and user_id = ${ctx.user.id})`.as('isFollowing'),
      )
      .select('l.status as leagueStatus')
      .where('t.id', '=', teamId),
  );

async function insertFollow(ctx, teamId) {
  const { teamCount } = await selectFollowedTeams(ctx)
    .select(sql`count(*)`.as('teamCount'))
    .executeTakeFirst();
  if (teamCount >= MAX_FOLLOWED_TEAMS) throw againstRule('scoreboard.tooManyFollows', { max: MAX_FOLLOWED_TEAMS });
  await ctx.db
    .insertInto('teamFollows')
    .values({ schoolId: ctx.schoolId, teamId, userId: ctx.user.id, createdAt: ctx.now })
    .execute();
}

export async function saveFollow(ctx, teamId, { isFollowing }) {
  await lock(ctx.db, `follows ${ctx.user.id}`);
  const stored = await loadFollow(ctx, teamId);
  if (stored.isFollowing === isFollowing) return stored;
  if (isFollowing && stored.leagueStatus === 'complete') throw againstRule('scoreboard.seasonOver');

  if (isFollowing) await insertFollow(ctx, teamId);
  else await ctx.db.deleteFrom('teamFollows').where('teamId', '=', teamId).where('userId', '=', ctx.user.id).execute();
  ctx.changedFor([ctx.user.id], 'follows');
  return { isFollowing };
}

/** The followed teams of unfinished leagues. Each has `games`: its latest live or finished game, then its next one. */
export async function listFollowedTeams(ctx) {
  const teamGames = sql`select id from games where (home_team_id = t.id or away_team_id = t.id)`;
  const teams = await selectFollowedTeams(ctx)
    .select(['t.id', 't.name', 't.color', 't.wins', 't.losses', 't.ties', 't.rank', 'l.name as leagueName'])
    .select(
      sql`array_remove(array[
        (${teamGames} and status in ('in_progress', 'final', 'forfeit') order by starts_at desc limit 1),
        (${teamGames} and status = 'scheduled' and ends_at > ${ctx.now} order by starts_at limit 1)
      ], null)`.as('gameIds'),
    )
    .orderBy('t.searchName')
    .execute();
  const games = await selectGames(ctx)
    .where('g.id', '=', anyOf(teams.flatMap(team => team.gameIds)))
    .orderBy('g.startsAt')
    .execute();
  const items = teams.map(team => ({ ...team, games: games.filter(game => team.gameIds.includes(game.id)) }));
  return { items, next: null };
}
