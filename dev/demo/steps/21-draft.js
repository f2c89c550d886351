import { DEFAULT_PLAYING_TIMES, draftSettingsSchema } from '@pinnie/rules/schedule';
import { weekdayOf } from '@pinnie/rules/time';
import { generateDraft } from '../../../server/src/features/schedule/generateDraft.js';
import { startDraft } from '../../../server/src/features/schedule/startDraft.js';
import { saveBlockedTimes } from '../../../server/src/features/venues/blockedTimes.js';
import { addLeague } from '../leagues.js';

const TEAM_NAMES =
  `Alley Cats, Backboard Benders, Baseline Bandits, Bench Mob, Bounce House, Box Outs, Bucket Brigade, Buzzer Beaters,
  Charity Stripe, Coast to Coast, Corner Threes, Court Jesters, Crossover Club, Double Dribblers, Downtown Express, Elbow Room,
  Euro Steppers, Fadeaways, Fast Breakers, Finger Rolls, Full Court Mess, Give and Go, Glass Cleaners, Hardwood Heroes,
  Heat Check, High Post, Hook Shots, Jump Stops, Lab Rats, Lay Up Line, Night Owls, No Look Passes,
  Office Hours, Paint Protectors, Pivot Tables, Pump Fakes, Shot Clockers, Sixth Men, Travel Agents, Zone Outs`.split(
    /,\s+/,
  );

const DIVISION_SIZE = 10;
const DIVISION_NAMES = ['Co-Rec', 'Open', 'First-Year', 'Graduate'];

/** Adds a full league that starts in three weeks, with a draft schedule that waits for the director to publish it. */
export default async function addDraftSchedule(campus) {
  const plan = {
    name: '4v4 Basketball',
    sport: 'basketball',
    weeksAgo: -3,
    night: -weekdayOf(campus.today),
    roster: 5,
    isOpen: true,
    teamNames: campus.random.shuffle(TEAM_NAMES),
    divisions: Object.fromEntries(DIVISION_NAMES.map(name => [name, DIVISION_SIZE])),
  };
  // The league that is in season has both courts on today's weekday.
  const nights = DEFAULT_PLAYING_TIMES.weekdays.filter(weekday => weekday !== weekdayOf(campus.today));

  const league = await campus.as(null, async ctx => {
    const added = await addLeague(ctx, { ...campus, recruit: () => campus.random.shuffle(campus.students) }, plan);
    for (const { id, position } of added.divisions) {
      const columns = { maxTeams: DIVISION_SIZE, nights: [nights[position]], fromTime: '19:00', toTime: '23:00' };
      await ctx.db.updateTable('divisions').set(columns).where('id', '=', id).execute();
    }
    return added;
  });

  for (const team of league.teams.filter((_team, index) => index % 3 === 0)) {
    const { position } = league.divisions.find(division => division.id === team.divisionId);
    const eveningClass = { weekday: nights[position], date: null, fromTime: '18:00', toTime: '20:50' };
    await campus.as(team.players[0], ctx => saveBlockedTimes(ctx, team.id, [eveningClass]));
  }

  const settings = draftSettingsSchema.cast({
    divisionIds: league.divisions.map(division => division.id),
    firstDate: league.firstDate,
    lastDate: league.lastDate,
    venues: ['Court 1', 'Court 2'],
  });
  await campus.as(campus.director, async ctx => {
    const { id } = await startDraft(ctx, settings);
    await generateDraft(ctx.parts, { draftId: id });
  });
}
