import { MAX_LEADERS } from '@pinnie/rules/leaderboards';
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import { rowsOf } from '../../platform/database.js';
import { number, pageOf } from '../../platform/reply.js';
import { playerColumns, playerReply } from '../accounts/replies.js';
import { getCachedRanking, setCachedRanking } from './rankingCache.js';

const DEFAULT_PAGE_SIZE = 20;

const entryReply = { ...playerReply, rank: number, value: number, gameCount: number };
export const rankingReply = { ...pageOf(entryReply), me: entryReply, playerCount: number };

/** Makes every process reload the ranking entries of `userIds` after this transaction commits. */
export const recordRankingChanges = (ctx, userIds) =>
  sql`select record_ranking_changes(${ctx.schoolId}, ${userIds})`.execute(ctx.db);

const compareEntries = (a, b) => b.value - a.value || a.gameCount - b.gameCount || (a.userId < b.userId ? -1 : 1);

/** Equal values share a rank. `entries` is sorted by `compareEntries`. */
const getRank = (entries, value) => sortedIndexBy(entries, { value }, entry => -entry.value) + 1;

/** Loads `{ userId, value, gameCount }` for every ranked user, or for those among `userIds`. */
async function loadEntries(ctx, scores, userIds) {
  const [{ entries }] = await rowsOf(
    ctx.db,
    sql`
      select coalesce(json_agg(entry), '[]') as entries from (
        select s.user_id as "userId", s.value, s.game_count as "gameCount"
        from (${scores}) s join users u on u.id = s.user_id
        where s.value > 0 and u.school_id = ${ctx.schoolId} and not u.card_private
          ${userIds ? sql`and s.user_id = any(${userIds})` : sql``}
      ) entry`,
  );
  return entries;
}

/** Sorts `entries` in place, and returns them with the `leaders`, which also have a rank and a profile. */
async function buildRanking(ctx, entries) {
  entries.sort(compareEntries);
  const entriesByUserId = keyBy(entries.slice(0, MAX_LEADERS), 'userId');
  const profiles = await ctx.db
    .selectFrom('users as u')
    .select(playerColumns('u'))
    .where(sql`u.id = any(${Object.keys(entriesByUserId)})`)
    .orderBy('u.displayName')
    .orderBy('u.id')
    .execute();
  const leaders = profiles.map(profile => {
    const { value, gameCount } = entriesByUserId[profile.userId];
    return { ...profile, value, gameCount, rank: getRank(entries, value) };
  });
  return { entries, leaders: sortBy(leaders, 'rank', 'gameCount') };
}

const loadRanking = async (ctx, scores) => buildRanking(ctx, await loadEntries(ctx, scores));

async function updateRanking(ctx, scores, previousRanking, changedUserIds) {
  const { entries } = await previousRanking;
  const changedUserIdSet = new Set(changedUserIds);
  const unchangedEntries = entries.filter(entry => !changedUserIdSet.has(entry.userId));
  return buildRanking(ctx, unchangedEntries.concat(await loadEntries(ctx, scores, [...changedUserIdSet])));
}

/** Loads the user's own score, and the school's `ranking_versions` row without its first `appliedCount` changes. */
async function loadRankingState(ctx, scores, appliedCount) {
  const [row] = await rowsOf(
    ctx.db,
    sql`
      select v.version, v.change_count,
        case when v.change_count > ${appliedCount} then v.changed_user_ids[${appliedCount} + 1:] end as changed_user_ids,
        u.jersey_number, u.jersey_color, u.card_private, coalesce(s.value, 0) as value, coalesce(s.game_count, 0) as game_count
      from users u
      left join ranking_versions v on v.school_id = ${ctx.schoolId}
      left join (${scores}) s on s.user_id = u.id
      where u.id = ${ctx.user.id}`,
  );
  return row;
}

/** Returns the ranking as of `state` or later. `previous` is what the cache held before `state` was loaded. */
function getCurrentRanking(ctx, { cacheKey, scores, previous }, { version, changeCount, changedUserIds }) {
  const cached = getCachedRanking(cacheKey);
  if (cached?.version === version && cached.changeCount >= changeCount) return cached.ranking;
  const ranking =
    previous?.version === version
      ? updateRanking(ctx, scores, previous.ranking, changedUserIds)
      : loadRanking(ctx, scores);
  setCachedRanking(cacheKey, { version, changeCount, ranking });
  return ranking;
}

/**
 * Loads one page of a ranking and the user's own entry. `scores` is SQL that selects `user_id`, `value` and
 * `game_count` grouped by `user_id`, and `key` lists every value that this SQL depends on. All users are aggregated
 * once for each `ranking_versions.version`; after that a request reads only its own user and those who changed.
 */
export async function loadRankingPage(ctx, { key, scores }, { cursor, limit }) {
  const cacheKey = JSON.stringify([ctx.schoolId, key]);
  const previous = getCachedRanking(cacheKey);
  const state = await loadRankingState(ctx, scores, previous?.changeCount ?? null);
  const { entries, leaders } = await getCurrentRanking(ctx, { cacheKey, scores, previous }, state);

  const { jerseyNumber, jerseyColor, cardPrivate, value, gameCount } = state;
  const rank = value > 0 && !cardPrivate ? getRank(entries, value) : null;
  const { id: userId, displayName } = ctx.user;
  const startIndex = cursor ?? 0;
  const endIndex = startIndex + (limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: leaders.slice(startIndex, endIndex),
    next: endIndex < leaders.length ? String(endIndex) : null,
    me: { userId, displayName, jerseyNumber, jerseyColor, cardPrivate, value, gameCount, rank },
    playerCount: entries.length,
  };
}
