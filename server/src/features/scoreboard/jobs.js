import { sql } from 'kysely';
import { transactAtSchool } from '../../platform/transaction.js';
import { notifyFollowers } from './resultAlerts.js';

async function sendResultAlerts(parts) {
  const schools = await parts.db
    .selectFrom('resultAlerts')
    .select('schoolId')
    .distinct()
    .where(sql`is_pending`)
    .execute();
  for (const { schoolId } of schools) await transactAtSchool(parts, schoolId, notifyFollowers);
}

export const sweeps = { sendResultAlerts };
