import { computeWeeklyStreak } from '@pinnie/rules/streaks';
import { dayOf, weekStartOf } from '@pinnie/rules/time';
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import { anyOf, rowsOf } from '../../platform/database.js';

/**
 * For each user with any activity, the local Sundays of their `activeWeeks`, which have a game, a class or a club event.
 * `gameWeeks` has only the weeks that can end a streak: the school's first week with a game after each run of active ones.
 */
function loadWeeks({ db, schoolId, school, now }, userIds) {
  // date_trunc starts a week on Monday.
  const localSunday = sql`date_trunc('week', starts_at at time zone ${school.timezone} + interval '1 day')::date - 1`;
  return rowsOf(
    db,
    sql`
      with activity as (
        select user_id, starts_at from game_players
        where user_id = ${anyOf(userIds)} and school_id = ${schoolId} and result is not null
          and starts_at <= ${now}
        union all
        select b.user_id, c.starts_at from bookings b join fitness_classes c on c.id = b.class_id
        where b.user_id = ${anyOf(userIds)} and b.school_id = ${schoolId} and b.state = 'booked'
          and c.status = 'scheduled' and c.starts_at <= ${now}
        union all
        select m.user_id, e.starts_at from club_members m join club_events e on e.club_id = m.club_id
        where m.user_id = ${anyOf(userIds)} and m.school_id = ${schoolId}
          and e.status = 'scheduled' and e.starts_at between m.joined_at and ${now}
      ), weeks as (
        select user_id, week, lead(week) over (partition by user_id order by week) as next_week
        from (select distinct user_id, ${localSunday} as week from activity) active
      )
      select user_id, json_agg(week) as active_weeks,
        json_agg((
          select ${localSunday} from games
          where school_id = ${schoolId} and status = 'final'
            and starts_at >= (week + 7)::timestamp at time zone ${school.timezone} and starts_at <= ${now}
          order by starts_at limit 1
        )) filter (where next_week is distinct from week + 7) as game_weeks
      from weeks group by user_id`,
  );
}

/** Returns a Map from each of `userIds` to `{ current, longest, isActiveThisWeek }`. */
export async function loadWeeklyStreaks(ctx, userIds) {
  const currentWeek = weekStartOf(dayOf(ctx.now, ctx.school.timezone));
  const weeksByUserId = keyBy(await loadWeeks(ctx, userIds), 'userId');
  return new Map(
    userIds.map(userId => {
      const { activeWeeks = [], gameWeeks = [] } = weeksByUserId[userId] ?? {};
      const streak = computeWeeklyStreak({ activeWeeks, gameWeeks: gameWeeks.filter(Boolean), currentWeek });
      return [userId, { ...streak, isActiveThisWeek: activeWeeks.includes(currentWeek) }];
    }),
  );
}
