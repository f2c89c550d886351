import { randomUUID } from 'node:crypto';
import { listWeeklyStarts } from '@pinnie/rules/fitness';
import { fold } from '@pinnie/rules/text';
import { DAY_MS, HOUR_MS, addDays, atLocal } from '@pinnie/rules/time';
import { slotColumns } from '../../../server/src/features/games/slots.js';
import { insertMany } from '../../../server/src/platform/database.js';

// `loginStates` maps a test login's key to its membership state.
const CLUBS = [
  {
    name: 'Running Club',
    color: 'orange',
    description:
      'Easy miles twice a week and a long run on the river trail. Every pace has a group, and nobody runs alone.',
    venue: 'Rec Center steps',
    eventTitles: ['Campus loop 5K', 'Track intervals', 'River trail long run'],
    loginStates: { maya: 'officer', theo: 'member' },
    requestCount: 2,
  },
  {
    name: 'Climbing Club',
    color: 'teal',
    description: 'Bouldering nights on the campus wall and two outdoor trips a term. Shoes and harnesses are provided.',
    venue: 'Climbing Wall',
    eventTitles: ['Bouldering night', 'Belay clinic'],
    loginStates: { maya: 'member', sam: 'officer' },
  },
  {
    name: 'Larkfield Rowing',
    color: 'blue',
    description: 'We race eights and fours across the region. Most of us had never held an oar before college.',
    venue: 'Boathouse',
    eventTitles: ['Learn to row', 'Erg session'],
    requestCount: 1,
  },
  {
    name: 'Women’s Rugby',
    color: 'red',
    description: 'Fifteens in the fall and sevens in the spring. There is a position for everyone.',
    venue: 'Rugby Pitch',
    eventTitles: ['Open practice', 'Scrimmage'],
  },
  {
    name: 'Table Tennis',
    color: 'lime',
    description: 'Six tables, a running ladder and paddles to borrow.',
    venue: 'Student Union',
    eventTitles: ['Ladder night', 'Doubles night'],
    loginStates: { theo: 'requested' },
  },
  {
    name: 'Ski and Snowboard',
    color: 'purple',
    description: 'Shared rides and group lift tickets whenever there is snow.',
  },
];

function buildMembers(campus, { loginStates = {}, requestCount = 0 }) {
  const { random, students, now } = campus;
  const [officer, ...others] = random.sample(students, random.int(9, 18));
  const members = [
    [officer, 'officer'],
    ...others.map((user, index) => [user, index < requestCount ? 'requested' : 'member']),
    ...Object.entries(loginStates).map(([key, state]) => [campus[key], state]),
  ];
  return members.map(([user, state]) => {
    const isPending = state === 'requested';
    const requestedAt = new Date(now - (isPending ? random.int(2, 30) * HOUR_MS : random.int(30, 120) * DAY_MS));
    return { userId: user.id, state, requestedAt, joinedAt: isPending ? null : requestedAt };
  });
}

function buildEvents({ school, today }, { venue, eventTitles }, dayOffset) {
  if (!eventTitles) return [];
  const firstStart = atLocal(addDays(today, dayOffset - 14), '16:30', school.timezone);
  return listWeeklyStarts(firstStart, 5, school.timezone).map((startsAt, week) => ({
    title: eventTitles[week % eventTitles.length],
    ...slotColumns(startsAt, 90, venue),
  }));
}

export default async function seedClubs(campus) {
  const schoolId = campus.school.id;
  const rowsByTable = { clubs: [], clubMembers: [], clubEvents: [] };
  for (const [index, club] of CLUBS.entries()) {
    const { name, color, description } = club;
    const clubId = randomUUID();
    const addClubKey = row => ({ ...row, schoolId, clubId });
    rowsByTable.clubs.push({ id: clubId, schoolId, name, searchName: fold(name), color, description });
    rowsByTable.clubMembers.push(...buildMembers(campus, club).map(addClubKey));
    rowsByTable.clubEvents.push(...buildEvents(campus, club, index + 1).map(addClubKey));
  }

  await campus.as(campus.director, async ctx => {
    for (const [table, rows] of Object.entries(rowsByTable)) await insertMany(ctx.db, table, rows);
    const userIds = [...new Set(rowsByTable.clubMembers.map(({ userId }) => userId))];
    await ctx.announce('playersChanged', { userIds, quiet: true });
  });
}
