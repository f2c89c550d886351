import { sql } from 'kysely';
import { transactAtEachSchool } from '../../platform/jobs.js';
import { notifyFollowers } from './resultAlerts.js';

async function sendResultAlerts(parts) {
  const schools = await parts.db
    .selectFrom('resultAlerts')
    .select('schoolId')
    .distinct()
    .where(sql`is_pending`)
    .execute();
  await transactAtEachSchool(parts, schools, notifyFollowers);
}

export const sweeps = { sendResultAlerts };
