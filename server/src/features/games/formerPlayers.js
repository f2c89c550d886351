import { sql } from 'kysely';
import isEmpty from 'lodash/isEmpty.js';
import partition from 'lodash/partition.js';
import { rowsOf, updateMany } from '../../platform/database.js';
import { keyedHash } from '../../platform/secrets.js';
import { assertKnownStats } from './statLines.js';

// A score or check-in that was queued offline can name an account that has since been deleted. That account's
// game_players rows get ids derived from its user id, which is stored nowhere, so that only such a write can find them.

const hashUserId = (ctx, userId) => keyedHash(ctx.parts.settings, 'former player', userId);
const deriveRowId = userIdHash => sql`md5(${userIdHash}::text || p.game_id)::uuid`;

/** Gives `userId` a row in each game of their current teams, then derives the id of every row that they have. */
export async function prepareFormerPlayerRows(ctx, { userId }) {
  await sql`
    insert into game_players (school_id, game_id, team_id, user_id)
    select m.school_id, g.id, m.team_id, m.user_id
    from memberships m
    join leagues l on l.id = m.league_id and l.status <> 'complete'
    join games g on g.league_id = l.id and m.team_id in (g.home_team_id, g.away_team_id)
    where m.user_id = ${userId} and m.status <> 'invited'
    order by m.joined_at desc
    on conflict do nothing`.execute(ctx.db);
  await sql`update game_players p set id = ${deriveRowId(hashUserId(ctx, userId))} where p.user_id = ${userId}`.execute(
    ctx.db,
  );
}

/** Splits `entries`, which have a `userId`, into `currentEntries` and the `formerEntries` of deleted accounts, with `rowId`. */
export async function splitFormerPlayers(ctx, game, entries = []) {
  if (!entries.length) return { currentEntries: [], formerEntries: [] };
  const userIds = entries.map(entry => entry.userId);
  const rows = await rowsOf(
    ctx.db,
    sql`
      select entry.user_id, p.id
      from game_players p,
        unnest(${userIds}::uuid[], ${userIds.map(userId => hashUserId(ctx, userId))}::text[]) entry (user_id, hash)
      where p.game_id = ${game.id} and p.user_id is null and p.id = ${deriveRowId(sql`entry.hash`)}`,
  );
  const rowIdsByUser = new Map(rows.map(row => [row.userId, row.id]));
  const [formerEntries, currentEntries] = partition(entries, entry => rowIdsByUser.has(entry.userId));
  return {
    currentEntries,
    formerEntries: formerEntries.map(entry => ({ ...entry, rowId: rowIdsByUser.get(entry.userId) })),
  };
}

export async function saveFormerStatLines(ctx, game, statLines) {
  await assertKnownStats(ctx, game, statLines);
  const rows = statLines.map(({ rowId, values, sportsmanship = null }) => ({
    id: rowId,
    statValues: isEmpty(values) ? null : values,
    rating: sportsmanship,
  }));
  await updateMany(ctx.db, 'gamePlayers', rows);
}
