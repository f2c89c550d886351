import union from 'lodash/union.js';

/**
 * Returns `{ current, longest }` in weeks. Each week is the `YYYY-MM-DD` of its first day. A week in `activeWeeks` adds
 * one. An inactive week resets the streak only if it is in `gameWeeks` and is before `currentWeek`.
 */
export function computeWeeklyStreak({ activeWeeks, gameWeeks, currentWeek }) {
  const activeWeekSet = new Set(activeWeeks);
  let current = 0;
  let longest = 0;
  for (const week of union(activeWeeks, gameWeeks).sort()) {
    if (activeWeekSet.has(week)) current += 1;
    else if (week < currentWeek) current = 0;
    longest = Math.max(longest, current);
  }
  return { current, longest };
}
