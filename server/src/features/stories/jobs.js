import { sql } from 'kysely';
import { transactAtEachSchool } from '../../platform/jobs.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { announcePolls, countClosedPolls } from './polls.js';

async function processPolls(parts) {
  const schools = await parts.db
    .selectFrom('gamePolls')
    .select('schoolId')
    .distinct()
    .where(sql`not is_counted and (not is_announced or closes_at <= ${parts.clock.now()})`)
    .execute();
  await transactAtEachSchool(parts, schools, async ctx => {
    await lockPlay(ctx);
    await announcePolls(ctx);
    await countClosedPolls(ctx);
  });
}

export const sweeps = { processPolls };
