import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { anyOf } from '../../platform/database.js';
import { leagueRow } from '../leagues/queries.js';

const IS_WITHDRAWN = sql`t.withdrawn_at is not null`.as('isWithdrawn');

/** Returns the standings row and blocked times of every team in the league. */
export const loadCandidates = (ctx, leagueId) =>
  ctx.db
    .selectFrom('teams as t')
    .leftJoin('teamBlockedTimes as blocked', 'blocked.teamId', 't.id')
    .selectAll('t')
    .select([IS_WITHDRAWN, 'blocked.items as blockedTimes'])
    .where('t.leagueId', '=', leagueId)
    .execute();

/** Returns the brackets of `leagueIds`, each with the `seeds` and `games` that `resolveBracket` takes. */
export async function loadBrackets(ctx, leagueIds) {
  const brackets = ctx.db
    .selectFrom('brackets as b')
    .where('b.schoolId', '=', ctx.schoolId)
    .where('b.leagueId', '=', anyOf(leagueIds));
  const seeds = await brackets
    .innerJoin('bracketSeeds as s', 's.bracketId', 'b.id')
    .innerJoin('teams as t', 't.id', 's.teamId')
    .select(['s.bracketId', 't.id', 't.name', 't.color', IS_WITHDRAWN])
    .orderBy('s.seed')
    .execute();
  if (!seeds.length) return [];
  const games = await brackets
    .innerJoin('bracketGames as m', 'm.bracketId', 'b.id')
    .innerJoin('games as g', 'g.id', 'm.gameId')
    .selectAll('g')
    .select(['m.bracketId', 'm.round', 'm.position', 'm.isWalkover'])
    .orderBy('m.round')
    .orderBy('m.position')
    .execute();

  const gamesByBracket = groupBy(games, 'bracketId');
  return Object.entries(groupBy(seeds, 'bracketId')).map(([id, bracketSeeds]) => ({
    id,
    seeds: bracketSeeds,
    games: gamesByBracket[id],
  }));
}

export async function listBrackets(ctx, leagueId) {
  await leagueRow(ctx, leagueId);
  return { items: await loadBrackets(ctx, [leagueId]), next: null };
}

/** Returns what the seeding screen needs: the teams, and each division's regular season in summary. */
export async function loadSeedingData(ctx, leagueId) {
  await leagueRow(ctx, leagueId);
  const divisions = await ctx.db
    .selectFrom('games')
    .select([
      'divisionId as id',
      sql`count(*) filter (where status not in ('final', 'forfeit'))`.as('unplayedGameCount'),
      sql`max(starts_at)`.as('lastGameAt'),
      sql`array_remove(array_agg(distinct venue), '')`.as('venues'),
    ])
    .where('leagueId', '=', leagueId)
    .where('isPlayoff', '=', false)
    .where('status', '!=', 'cancelled')
    .groupBy('divisionId')
    .execute();
  return { teams: await loadCandidates(ctx, leagueId), divisions };
}
