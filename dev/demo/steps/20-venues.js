import { addDays, weekStartOf, weekdayOf } from '@pinnie/rules/time';
import union from 'lodash/union.js';
import { saveBlockedTimes } from '../../../server/src/features/venues/blockedTimes.js';
import { saveVenue } from '../../../server/src/features/venues/saveVenue.js';

const SCHOOL_NIGHTS = [0, 1, 2, 3, 4];

/** Gives the venues hours and closed dates, and some teams a time that they cannot play. */
export default async function addVenues(campus) {
  const { today, leagues } = campus;
  // The demo's games fall on weekdays that are relative to today, so the venues must be open on those too.
  const getWeekday = offset => weekdayOf(addDays(today, offset));
  const createHours = (fromTime, toTime, offset = 0) => [
    { weekdays: union(SCHOOL_NIGHTS, [getWeekday(offset)]), fromTime, toTime },
  ];
  const breakStart = weekStartOf(addDays(today, 91));
  const campusBreak = { firstDate: breakStart, lastDate: addDays(breakStart, 6), reason: 'Campus break' };
  const careerFair = { firstDate: addDays(today, 84), lastDate: null, reason: 'Career fair' };
  const venues = [
    { name: 'Court 1', hours: createHours('18:00', '23:00'), closedDates: [careerFair, campusBreak] },
    { name: 'Court 2', hours: createHours('18:00', '23:00'), closedDates: [careerFair, campusBreak] },
    { name: 'MAC Gym', hours: createHours('18:00', '22:00', 3), closedDates: [campusBreak] },
    { name: 'North Field', hours: createHours('16:00', '22:00'), closedDates: [campusBreak] },
    { name: 'South Field', hours: createHours('16:00', '22:00'), closedDates: [campusBreak] },
  ];

  await campus.as(campus.director, async ctx => {
    for (const venue of venues) await saveVenue(ctx, venue);
  });

  const eveningClass = { weekday: getWeekday(4), date: null, fromTime: '18:00', toTime: '20:00' };
  for (const team of [leagues.basketball.teams[0], ...leagues.ultimate.teams.slice(0, 2)]) {
    await campus.as(team.players[0], ctx => saveBlockedTimes(ctx, team.id, [eveningClass]));
  }
}
