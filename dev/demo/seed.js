import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { fold } from '@pinnie/rules/text';
import { dayOf } from '@pinnie/rules/time';
import { sql } from 'kysely';
import omit from 'lodash/omit.js';
import { closeParts, makeParts } from '../../server/src/parts.js';
import { insertMany } from '../../server/src/platform/database.js';
import { readSettings } from '../../server/src/platform/settings.js';
import { perform } from '../../server/src/platform/transaction.js';
import { addLeague } from './leagues.js';
import { DEMO_PASSWORD, LOGINS } from './logins.js';
import { GROUPS } from './names.js';
import { addPeople, inventStudents } from './people.js';
import { LEAGUE_PLANS } from './plans.js';
import { createRandom } from './random.js';
import { playUntilNow } from './season.js';

const SCHOOL = { name: 'Larkfield University', timezone: 'America/New_York', isOpen: true };
const STUDENTS = 360;
const STEPS = new URL('./steps/', import.meta.url);

/** Nobody is connected while a campus is generated. */
export const NOBODY_LISTENING = { publish() {}, toUsers() {}, closeSessions() {}, reconnect() {}, close() {} };

/** Returns the players for the league of `plan`, in the order in which its rosters are filled. */
function listRecruits({ random, students, maya, theo }, plan) {
  const recruits = random.shuffle(students);
  if (!plan.maya) return recruits;
  return [maya, ...recruits].toSpliced(plan.isTheoRival ? plan.roster : 1, 0, theo);
}

async function addBasics(ctx, campus) {
  const { random } = campus;
  const passwordHash = await ctx.parts.passwords.hash(DEMO_PASSWORD);
  const logins = await addPeople(
    ctx,
    LOGINS.map(login => ({ ...login, role: login.key === 'director' ? 'admin' : 'participant' })),
    passwordHash,
  );
  LOGINS.forEach(({ key }, index) => (campus[key] = logins[index]));
  campus.students = await addPeople(ctx, inventStudents(random, STUDENTS, 'larkfield.example'), passwordHash);
  campus.groups = GROUPS.map(group => ({ ...group, id: randomUUID(), schoolId: ctx.schoolId }));
  await insertMany(
    ctx.db,
    'groups',
    campus.groups.map(group => omit(group, 'teamName')),
  );

  campus.recruit = plan => listRecruits(campus, plan);
  campus.leagues = {};
  for (const plan of LEAGUE_PLANS) {
    campus.leagues[plan.key] = await addLeague(ctx, campus, plan);
    await playUntilNow(ctx, campus, campus.leagues[plan.key], { leaveOne: plan.key === 'soccer' });
  }
  await insertMany(ctx.db, 'scorekeepers', [
    { schoolId: ctx.schoolId, userId: campus.sam.id, leagueId: campus.leagues.basketball.id },
  ]);
}

async function seed(parts) {
  const school = await parts.db
    .insertInto('schools')
    .values({ ...SCHOOL, searchName: fold(SCHOOL.name) })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!school) return;

  const now = parts.clock.now();
  const campus = { school, now, today: dayOf(now, school.timezone), random: createRandom(20_260_901) };
  /** Runs a use case as a person, or as nobody, optionally at another time. */
  campus.as = (user, work, at = now) => perform(parts, { user, school, language: 'en', now: at }, work);

  await campus.as(null, ctx => addBasics(ctx, campus));
  await sql`analyze`.execute(parts.db);
  for (const step of readdirSync(STEPS).sort()) await (await import(new URL(step, STEPS))).default(campus);
}

/** Fills the demo campus, dated from today, in one transaction, unless it is there already. */
export async function seedOnce(env) {
  const parts = await makeParts(readSettings(env), { live: NOBODY_LISTENING });
  try {
    await parts.db.transaction().execute(db => seed({ ...parts, db }));
  } finally {
    await closeParts(parts);
  }
}
