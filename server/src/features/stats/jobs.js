import { processEachRow } from '../../platform/jobs.js';
import { perform } from '../../platform/transaction.js';
import { rebuildHistograms, selectStaleHistograms } from './histograms.js';

// Runs outside a transaction, so that a final never waits for a histogram's row lock.
async function rebuildStaleHistograms(parts) {
  const schools = await selectStaleHistograms(parts.db).select('schoolId as id').distinct().execute();
  await processEachRow(schools, school => perform(parts, { school }, rebuildHistograms));
}

export const sweeps = { rebuildStaleHistograms };
