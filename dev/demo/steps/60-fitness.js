import { randomUUID } from 'node:crypto';
import { listWeeklyStarts } from '@pinnie/rules/fitness';
import { DAY_MS, addDays, atLocal } from '@pinnie/rules/time';
import { cancelClass } from '../../../server/src/features/fitness/classes.js';
import { announceStartedClasses } from '../../../server/src/features/fitness/jobs.js';
import { slotColumns } from '../../../server/src/features/games/slots.js';
import { insertMany } from '../../../server/src/platform/database.js';

const PAST_WEEKS = 3;
const TOTAL_WEEKS = 7;

// `dayOffset` counts from today's weekday. `demand` is the ratio of requests to capacity.
const SERIES = [
  ['Lunchtime Laps', 'Aquatic Center', 0, '12:15', 45, 12, 0.6],
  ['Power Cycle', 'Cycle Studio', 0, '17:30', 45, 14, 0.86],
  ['Candlelight Yoga', 'Studio B', 0, '20:30', 60, 20, 0.55],
  ['Sunrise Yoga', 'Studio B', 1, '07:00', 60, 16, 0.7, 'maya'],
  ['Boxing Basics', 'Studio A', 1, '18:00', 50, 10, 1.3, 'theo'],
  ['HIIT 30', 'Studio A', 2, '12:15', 30, 16, 0.5],
  ['Dance Cardio', 'Studio A', 2, '19:00', 55, 24, 0.6],
  ['Mat Pilates', 'Studio B', 3, '17:00', 50, 12, 1.2, 'maya'],
  ['Intro to Climbing', 'Climbing Wall', 4, '16:00', 90, 8, 0.9],
  ['Barbell Strength', 'Weight Room', 5, '18:30', 60, 12, 0.5],
  ['Aqua Fit', 'Aquatic Center', 6, '10:00', 45, 15, 0.3],
];

function buildSeries(campus, [title, venue, dayOffset, clock, minutes, capacity, demand, loginKey]) {
  const { school, today, now, random, students } = campus;
  const firstStart = atLocal(addDays(today, dayOffset - 7 * PAST_WEEKS), clock, school.timezone);
  const seriesColumns = { schoolId: school.id, seriesId: randomUUID(), title, capacity };

  return listWeeklyStarts(firstStart, TOTAL_WEEKS, school.timezone).map((startsAt, week) => {
    const row = { id: randomUUID(), ...seriesColumns, ...slotColumns(startsAt, minutes, venue) };
    const isDistant = week > PAST_WEEKS;
    const users = random.sample(students, Math.round(capacity * demand * (isDistant ? 0.25 : 1)));
    if (loginKey && !isDistant) users.splice(-1, 1, campus[loginKey]);
    const bookings = users.map((user, index) => ({
      schoolId: school.id,
      classId: row.id,
      userId: user.id,
      state: index < capacity ? 'booked' : 'waitlisted',
      createdAt: new Date(Math.min(startsAt, now) - DAY_MS),
    }));
    return { row, bookings };
  });
}

export default async function seedFitness(campus) {
  const classes = SERIES.flatMap(series => buildSeries(campus, series));
  const classRows = classes.map(({ row }) => row);
  const bookingRows = classes.flatMap(({ bookings }) => bookings);
  const cancelledClass = classRows.find(row => row.title === 'HIIT 30' && row.startsAt > campus.now);

  await campus.as(campus.director, async ctx => {
    await insertMany(ctx.db, 'fitnessClasses', classRows);
    await insertMany(ctx.db, 'bookings', bookingRows);
    await cancelClass(ctx, cancelledClass.id, { reason: 'The instructor is out sick' });
    await announceStartedClasses(ctx, { quiet: true });
  });
}
