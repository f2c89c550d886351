import { addMinutes } from '@pinnie/rules/time';
import { sql } from 'kysely';
import isEqual from 'lodash/isEqual.js';
import { rowsOf, updateMany } from '../../platform/database.js';

// A mistyped score is usually corrected within this delay, and a player with the app open needs no notice.
const NOTICE_DELAY_MINUTES = 2;

const getAwardKey = ({ userId, kind, code, leagueId }) => `${userId} ${kind} ${code} ${leagueId}`;

/** Inserts awards and returns the new rows. One that was revoked earlier gets back its id, `seenAt` and `notifyAt`. */
export async function insertAwards(ctx, awards, { shouldCelebrate = true, shouldNotify = true } = {}) {
  if (!awards.length) return [];
  const seenAt = shouldCelebrate ? null : ctx.now;
  const notifyAt = shouldNotify ? addMinutes(ctx.now, NOTICE_DELAY_MINUTES) : null;
  return rowsOf(
    ctx.db,
    sql`
      insert into awards (
        id, school_id, user_id, kind, code, league_id, team_id, game_id, value, is_manual, note, earned_at, seen_at, notify_at
      )
      select coalesce(r.award_id, gen_random_uuid()), ${ctx.schoolId}, a."userId", a.kind, a.code, a."leagueId", a."teamId",
        a."gameId", a.value, coalesce(a."isManual", false), a.note, coalesce(a."earnedAt", ${ctx.now}),
        case when r.award_id is null then ${seenAt} else r.seen_at end,
        case when r.award_id is null then ${notifyAt} else r.notify_at end
      from json_to_recordset(${JSON.stringify(awards)}) a (
        "userId" uuid, kind text, code text, "leagueId" uuid, "teamId" uuid, "gameId" uuid, value float8,
        "isManual" boolean, note text, "earnedAt" timestamptz
      )
      left join revoked_awards r on r.user_id = a."userId" and r.school_id = ${ctx.schoolId} and r.kind = a.kind
        and r.code = a.code and r.league_id is not distinct from a."leagueId"
      on conflict do nothing
      returning *`,
  );
}

export async function revokeAwards(ctx, awards) {
  if (!awards.length) return;
  await sql`
    with deleted as (delete from awards where id = any(${awards.map(award => award.id)}) returning *)
    insert into revoked_awards (award_id, school_id, user_id, kind, code, league_id, seen_at, notify_at)
    select id, school_id, user_id, kind, code, league_id, seen_at, notify_at from deleted
    on conflict on constraint revoked_award_once
    do update set seen_at = excluded.seen_at, notify_at = excluded.notify_at`.execute(ctx.db);
}

export async function announceAwards(ctx, { granted = [], revoked = [], quiet = false }) {
  if (!granted.length && !revoked.length) return;
  ctx.changed(
    'staff:achievements',
    [...granted, ...revoked].map(award => `player:${award.userId}`),
  );
  await ctx.announce('awardsChanged', { granted, revoked, quiet });
}

const getOrigin = ({ gameId = null, teamId, value = null, earnedAt }) => ({
  gameId,
  teamId,
  value,
  earnedAt: new Date(earnedAt),
});

/** The stored awards whose game, team, value or date differs from the computed one, as rows for `updateMany`. */
function listUpdates(ctx, storedAwards, computedByKey) {
  return storedAwards.flatMap(stored => {
    const computed = computedByKey.get(getAwardKey(stored));
    if (!computed || stored.isManual) return [];
    const origin = getOrigin({ ...computed, earnedAt: computed.earnedAt ?? stored.earnedAt });
    return isEqual(origin, getOrigin(stored)) ? [] : [{ id: stored.id, ...origin }];
  });
}

/**
 * Makes `storedAwards` equal to `computedAwards`, except that it keeps those that fail `isRevocable`.
 * With `quiet`, new awards send no notice; by default they are then not celebrated either.
 */
export async function syncAwards(ctx, storedAwards, computedAwards, options) {
  const { quiet = false, shouldCelebrate = !quiet, isRevocable = () => true } = options;
  const storedKeys = new Set(storedAwards.map(getAwardKey));
  const computedByKey = new Map(computedAwards.map(award => [getAwardKey(award), award]));
  const newAwards = computedAwards.filter(award => !storedKeys.has(getAwardKey(award)));
  const revoked = storedAwards.filter(award => !computedByKey.has(getAwardKey(award)) && isRevocable(award));

  await revokeAwards(ctx, revoked);
  await updateMany(ctx.db, 'awards', listUpdates(ctx, storedAwards, computedByKey));
  const granted = await insertAwards(ctx, newAwards, { shouldCelebrate, shouldNotify: !quiet });
  await announceAwards(ctx, { granted, revoked, quiet });
}
