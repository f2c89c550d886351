import { computeWeeklyStreak } from '@pinnie/rules/streaks';
import { dayOf, weekStartOf } from '@pinnie/rules/time';
import { sql } from 'kysely';
import min from 'lodash/min.js';
import { rowsOf } from '../../platform/database.js';

/** For each user with any activity, the local Sunday of every week with a game, a class or a club event. */
async function loadActiveWeeks({ db, schoolId, school, now }, userIds) {
  const rows = await rowsOf(
    db,
    sql`
      select user_id, array_agg(distinct to_char(day - extract(dow from day)::int, 'YYYY-MM-DD')) as weeks
      from (
        select user_id, least(starts_at, ${now}) as starts_at from game_players
        where user_id = any(${userIds}) and school_id = ${schoolId} and result is not null
        union all
        select b.user_id, c.starts_at from bookings b join fitness_classes c on c.id = b.class_id
        where b.user_id = any(${userIds}) and b.school_id = ${schoolId} and b.state = 'booked'
          and c.status = 'scheduled' and c.starts_at <= ${now}
        union all
        select m.user_id, e.starts_at from club_members m join club_events e on e.club_id = m.club_id
        where m.user_id = any(${userIds}) and m.school_id = ${schoolId}
          and e.status = 'scheduled' and e.starts_at between m.joined_at and ${now}
      ) activity, cast(starts_at at time zone ${school.timezone} as date) day
      group by user_id`,
  );
  return new Map(rows.map(row => [row.userId, row.weeks]));
}

/** The weeks from `firstWeek` to `lastWeek` in which the school played a game, at one index lookup a week. */
async function loadGameWeeks({ db, schoolId, school }, firstWeek, lastWeek) {
  const [{ weeks }] = await rowsOf(
    db,
    sql`
      select coalesce(array_agg(to_char(week, 'YYYY-MM-DD')), '{}') as weeks
      from generate_series(${firstWeek}::timestamp, ${lastWeek}::timestamp, '7 days') week, lateral (
        select from games
        where school_id = ${schoolId} and status = 'final'
          and starts_at >= week at time zone ${school.timezone}
          and starts_at < (week + '7 days') at time zone ${school.timezone}
        order by starts_at limit 1
      ) game`,
  );
  return weeks;
}

/** Returns a Map from each of `userIds` to `{ current, longest, isActiveThisWeek }`. */
export async function loadWeeklyStreaks(ctx, userIds) {
  const currentWeek = weekStartOf(dayOf(ctx.now, ctx.school.timezone));
  const activeWeeksByUserId = await loadActiveWeeks(ctx, userIds);
  const firstWeek = min([...activeWeeksByUserId.values()].flat());
  const gameWeeks = firstWeek ? await loadGameWeeks(ctx, firstWeek, currentWeek) : [];
  return new Map(
    userIds.map(userId => {
      const activeWeeks = activeWeeksByUserId.get(userId) ?? [];
      const streak = computeWeeklyStreak({ activeWeeks, gameWeeks, currentWeek });
      return [userId, { ...streak, isActiveThisWeek: activeWeeks.includes(currentWeek) }];
    }),
  );
}
