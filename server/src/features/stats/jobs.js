import { perform } from '../../platform/transaction.js';
import { rebuildHistograms, selectStaleHistograms } from './histograms.js';

// Runs outside a transaction, so that a final never waits for a histogram's row lock.
async function rebuildStaleHistograms(parts) {
  const schools = await selectStaleHistograms(parts.db).select('schoolId as id').distinct().execute();
  for (const school of schools) await perform(parts, { school }, rebuildHistograms);
}

export const sweeps = { rebuildStaleHistograms };
