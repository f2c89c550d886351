import sum from 'lodash/sum.js';
import { LruMap } from 'toad-cache';

const MAX_RANKING_COUNT = 200;
// An entry takes about 120 bytes, and one all-time ranking has an entry for every player in the school.
const MAX_ENTRY_COUNT = 250_000;

const cache = new LruMap(MAX_RANKING_COUNT);
const entryCountsByKey = new Map();

function countCachedEntries() {
  const cachedKeys = new Set(cache.keys());
  for (const key of entryCountsByKey.keys()) if (!cachedKeys.has(key)) entryCountsByKey.delete(key);
  return sum([...entryCountsByKey.values()]);
}

/** Returns `{ version, changeCount, ranking }`. `ranking` is a promise, so that concurrent requests share one load. */
export const getCachedRanking = key => cache.get(key);

export function setCachedRanking(key, record) {
  cache.set(key, record);
  record.ranking.then(
    ({ entries }) => {
      entryCountsByKey.set(key, entries.length);
      while (cache.size > 1 && countCachedEntries() > MAX_ENTRY_COUNT) cache.evict();
    },
    () => cache.delete(key),
  );
}
