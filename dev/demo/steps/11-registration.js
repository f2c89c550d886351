import { HOUR_MS, addDays, atLocal, weekdayOf } from '@pinnie/rules/time';
import { createLeague } from '../../../server/src/features/leagues/createLeague.js';
import { joinWaitlist } from '../../../server/src/features/registration/waitlist.js';
import { createSport } from '../../../server/src/features/sports/customSports.js';
import { updateMany } from '../../../server/src/platform/database.js';

const WAITLISTED_TEAMS = [
  { name: 'Artful Dodgers', color: 'lime' },
  { name: 'Last Picked', color: 'red' },
];

const CUSTOM_SPORT = {
  name: 'Inner Tube Water Polo',
  icon: 'water-polo',
  color: 'teal',
  playersNeeded: 5,
  stats: [
    { name: 'Goals', short: 'G', scores: 1, fantasy: 4 },
    { name: 'Saves', short: 'SV', scores: 0, fantasy: 1 },
    { name: 'Tube flips', short: 'FLIP', scores: 0, fantasy: -1 },
  ],
};

function setDivisionNights(ctx, leagues) {
  const rows = leagues.flatMap(({ divisions, firstDate, plan }) => {
    const nights = plan.isOpen ? [0, 1, 2, 3, 4] : [weekdayOf(firstDate)];
    return divisions.map(({ id }) => ({ id, nights, fromTime: '18:00', toTime: '23:00' }));
  });
  return updateMany(ctx.db, 'divisions', rows);
}

/** Lowers the first division's limit to its team count, and puts two captains on its waitlist. */
async function fillWaitlist(campus, league) {
  const [division] = league.divisions;
  const maxTeams = league.teams.filter(team => team.divisionId === division.id).length;
  await campus.as(null, ctx => updateMany(ctx.db, 'divisions', [{ id: division.id, maxTeams }]));

  const players = league.teams.flatMap(team => team.players);
  const captains = campus.students.filter(student => !players.includes(student)).slice(-WAITLISTED_TEAMS.length);
  for (const [index, team] of WAITLISTED_TEAMS.entries()) {
    const joinedAt = new Date(campus.now - (WAITLISTED_TEAMS.length - index) * 14 * HOUR_MS);
    await campus.as(captains[index], ctx => joinWaitlist(ctx, division.id, team), joinedAt);
  }
}

async function addDraftLeague(ctx, { today, leagues }) {
  const sport = await createSport(ctx, CUSTOM_SPORT);
  const getInstant = (dayOffset, clock) => atLocal(addDays(today, dayOffset), clock, ctx.school.timezone);
  await createLeague(ctx, {
    name: sport.name,
    sport: sport.key,
    season: leagues.dodgeball.season,
    status: 'draft',
    regOpens: getInstant(7, '09:00'),
    regCloses: getInstant(28, '23:00'),
    firstDate: addDays(today, 33),
    lastDate: addDays(today, 75),
    minRoster: 5,
    maxRoster: 10,
    playoffTeams: 4,
    rulesText: 'Stay in your tube. A player who touches the pool floor gives up possession.',
    divisions: [{ name: 'Deep End', maxTeams: 6, nights: [0], fromTime: '16:00', toTime: '20:00' }],
  });
}

/** Adds division nights, a club league, a waitlist, and a draft league of a custom sport. */
export default async function addRegistration(campus) {
  await campus.as(null, ctx => setDivisionNights(ctx, Object.values(campus.leagues)));
  await campus.as(null, ctx => updateMany(ctx.db, 'leagues', [{ id: campus.leagues.ultimate.id, program: 'club' }]));
  await fillWaitlist(campus, campus.leagues.dodgeball);
  await campus.as(campus.director, ctx => addDraftLeague(ctx, campus));
}
