import { DAY_MS } from '@pinnie/rules/time';
import { sql } from 'kysely';

const MAX_AGE_MS = 30 * DAY_MS;

/** Adds each recent achievement in `awards` to the event for its code and local date. Older ones come from backfills. */
export async function recordUnlocks(ctx, awards) {
  const awardIds = awards
    .filter(award => award.kind === 'achievement' && ctx.now - new Date(award.earnedAt) < MAX_AGE_MS)
    .map(award => award.id);
  if (!awardIds.length) return;
  await sql`
    with unlocks as (
      select code, (earned_at at time zone ${ctx.school.timezone})::date as unlock_date,
        least(min(earned_at), ${ctx.now}) as occurred_at, array_agg(id) as award_ids
      from awards where id = any(${awardIds})
      group by code, unlock_date
    ), events as (
      insert into feed_events as stored (school_id, kind, achievement_code, unlock_date, occurred_at)
      select ${ctx.schoolId}, 'unlock', code, unlock_date, occurred_at from unlocks order by code, unlock_date
      on conflict (school_id, achievement_code, unlock_date)
        do update set occurred_at = least(stored.occurred_at, excluded.occurred_at)
      returning id, school_id, achievement_code as code, unlock_date
    )
    insert into feed_unlocks (school_id, event_id, award_id)
    select school_id, id, unnest(award_ids) from events join unlocks using (code, unlock_date)
    on conflict do nothing`.execute(ctx.db);
}
