import assert from 'node:assert/strict';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { createScratchDatabase } from '../../../test/support/scratchDatabase.js';
import { createLive } from './live.js';

test('close resolves while the LISTEN client is still connecting', { timeout: 60_000 }, async context => {
  const database = await createScratchDatabase();
  context.after(() => database.drop());
  const live = createLive(database.url);
  live.attach(createServer(), { log: { warn() {} } });
  await assert.doesNotReject(live.close());
});
