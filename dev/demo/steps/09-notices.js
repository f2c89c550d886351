import { addDays, atLocal } from '@pinnie/rules/time';
import { sql } from 'kysely';
import { sendNotice } from '../../../server/src/features/notices/sendNotice.js';
import { saveTemplate } from '../../../server/src/features/notices/templates.js';
import { createRandom } from '../random.js';

const TEMPLATES = [
  {
    title: 'Outdoor fields are closed',
    body: 'North Field and South Field are closed until further notice. Indoor games and classes go ahead.',
  },
  {
    title: 'Captains’ meeting',
    body: 'Every team needs one person at the captains’ meeting in Rec Center room 204. It takes 20 minutes.',
  },
];

const createNotices = ({ leagues }) => [
  {
    daysAgo: 6,
    readShare: 0.78,
    audience: { type: 'everyone' },
    title: 'Late-Night Dodgeball is open',
    body: 'Start a team or sign up as a free agent. Places go in the order that teams register.',
  },
  {
    daysAgo: 3,
    readShare: 0.9,
    audience: { type: 'league', refId: leagues.soccer.id },
    title: 'No metal cleats on the new turf',
    body: 'Officials check shoes before kickoff. Molded cleats and turf shoes are fine.',
  },
  {
    daysAgo: 1,
    readShare: 0.55,
    audience: { type: 'league', refId: leagues.basketball.id },
    title: 'Playoff rosters lock next week',
    body: 'Add any last players before the roster deadline. The top four in each division go through.',
  },
];

/** Records a past notice as delivered, so that starting the server does not email it, and as read by `readerIds`. */
async function markDelivered(ctx, notice, readerIds) {
  await sql`
    update inbox set push_state = 'sent', email_state = replace(email_state, 'waiting', 'sent'),
      read_at = case when user_id = any(${readerIds}) then ${notice.sentAt}::timestamptz end
    where notice_id = ${notice.id}`.execute(ctx.db);
  await sql`
    update notices set status = 'sent', read_count = (select count(read_at) from inbox where notice_id = ${notice.id})
    where id = ${notice.id}`.execute(ctx.db);
}

/** Runs before the other steps, because an inbox is ordered by insertion and these notices are the oldest. */
export default async function seedNotices(campus) {
  const { director, maya, students, today, school } = campus;
  const random = createRandom(9);
  const getPastMorning = daysAgo => atLocal(addDays(today, -daysAgo), '10:15', school.timezone);
  for (const template of TEMPLATES) await campus.as(director, ctx => saveTemplate(ctx, template), getPastMorning(9));

  for (const { daysAgo, readShare, ...fields } of createNotices(campus)) {
    const readerIds = [director, maya, ...students.filter(() => random.chance(readShare))].map(user => user.id);
    const input = { ...fields, channels: ['push', 'email'] };
    const notice = await campus.as(director, ctx => sendNotice(ctx, input), getPastMorning(daysAgo));
    await campus.as(director, ctx => markDelivered(ctx, notice, readerIds));
  }
}
