import { DAY_MS } from '@pinnie/rules/time';
import { publishWaiver } from '../../../server/src/features/waivers/waivers.js';
import { insertMany } from '../../../server/src/platform/database.js';

const TITLE = 'Recreation participation agreement';
const PARAGRAPHS = [
  'I take part in campus recreation by choice. I understand that sport carries a risk of injury, and I accept that risk.',
  'I am fit to play. I will follow the rules of each league and the directions of recreation staff and officials.',
  'If staff suspect a concussion, I will leave the game and stay out until a clinician clears me.',
];

async function addVersion(campus, { paragraphCount, ageDays, acceptanceRate }) {
  const { random, director, maya, theo, sam } = campus;
  const publishedAt = new Date(campus.now - ageDays * DAY_MS);
  const body = PARAGRAPHS.slice(0, paragraphCount).join('\n\n');
  const waiver = await campus.as(director, ctx => publishWaiver(ctx, { title: TITLE, body }), publishedAt);

  const users = [director, maya, theo, sam, ...campus.students.filter(() => random.chance(acceptanceRate))];
  const acceptances = users.map(user => ({
    schoolId: campus.school.id,
    waiverId: waiver.id,
    userId: user.id,
    acceptedAt: new Date(+publishedAt + random.next() * 60 * DAY_MS),
  }));
  await campus.as(null, ctx => insertMany(ctx.db, 'waiverAcceptances', acceptances));
}

/** Publishes two versions of a waiver. Riley and a few students have not accepted the current one. */
export default async function addWaivers(campus) {
  await addVersion(campus, { paragraphCount: 2, ageDays: 500, acceptanceRate: 0.8 });
  await addVersion(campus, { paragraphCount: 3, ageDays: 90, acceptanceRate: 0.96 });
}
