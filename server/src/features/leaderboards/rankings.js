import { MAX_LEADERS } from '@pinnie/rules/leaderboards';
import { sql } from 'kysely';
import { LruMap } from 'toad-cache';
import { rowsOf } from '../../platform/database.js';
import { number, pageOf } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_CACHED_RANKINGS = 200;

// Holds promises, so that concurrent requests for one ranking share one query.
const rankingCache = new LruMap(MAX_CACHED_RANKINGS);

const entryReply = { ...playerReply, rank: number, value: number, gameCount: number };
export const rankingReply = { ...pageOf(entryReply), me: entryReply, playerCount: number };

/** Makes every process recompute the school's rankings after this transaction commits. */
export const invalidateRankings = ctx =>
  sql`
    insert into ranking_versions (school_id) values (${ctx.schoolId})
    on conflict (school_id) do update set version = default`.execute(ctx.db);

async function computeRanking(ctx, scores) {
  const [{ leaders, ranks, playerCount }] = await rowsOf(
    ctx.db,
    sql`
      with ranked as (
        select s.*, rank() over (order by s.value desc) as rank
        from (${scores}) s join users u on u.id = s.user_id
        where s.value > 0 and u.school_id = ${ctx.schoolId} and not u.card_private
      ), leaders as (
        select r.rank, r.value, r.game_count as "gameCount", u.id as "userId", u.display_name as "displayName",
          u.jersey_number as "jerseyNumber", u.jersey_color as "jerseyColor"
        from (select * from ranked order by rank, game_count, user_id limit ${MAX_LEADERS}) r
        join users u on u.id = r.user_id
      )
      select
        (select coalesce(json_agg(leaders order by rank, "gameCount", "displayName", "userId"), '[]') from leaders) as leaders,
        (select json_agg(array[value, rank]) from (select distinct value, rank from ranked) pairs) as ranks,
        (select count(*) from ranked) as player_count`,
  );
  return { leaders, ranksByValue: new Map(ranks), playerCount };
}

function getCachedRanking(ctx, cacheKey, scores) {
  const cached = rankingCache.get(cacheKey);
  if (cached) return cached;
  const ranking = computeRanking(ctx, scores);
  rankingCache.set(cacheKey, ranking);
  ranking.catch(() => rankingCache.delete(cacheKey));
  return ranking;
}

/**
 * Loads one page of a ranking and the user's own entry. `scores` is SQL that selects `user_id`, `value` and
 * `game_count` grouped by `user_id`, and `key` lists every value that this SQL depends on. Equal values share a rank.
 * The ranking is computed once for each `ranking_versions.version`; after that a request reads only the user's rows.
 */
export async function loadRankingPage(ctx, { key, scores }, { cursor, limit }) {
  const [{ version, ...me }] = await rowsOf(
    ctx.db,
    sql`
      select (select version from ranking_versions where school_id = ${ctx.schoolId}),
        u.jersey_number, u.jersey_color, u.card_private, coalesce(s.value, 0) as value, coalesce(s.game_count, 0) as game_count
      from users u left join (${scores}) s on s.user_id = u.id
      where u.id = ${ctx.user.id}`,
  );
  const cacheKey = JSON.stringify([ctx.schoolId, version, key]);
  const { leaders, ranksByValue, playerCount } = await getCachedRanking(ctx, cacheKey, scores);
  const rank = me.cardPrivate ? null : (ranksByValue.get(me.value) ?? null);
  const startIndex = cursor ?? 0;
  const endIndex = startIndex + (limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: leaders.slice(startIndex, endIndex),
    next: endIndex < leaders.length ? String(endIndex) : null,
    me: { ...me, userId: ctx.user.id, displayName: ctx.user.displayName, rank },
    playerCount,
  };
}
