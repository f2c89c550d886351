import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@pinnie/rules/time';
import times from 'lodash/times.js';
import { getInboxTitles, sendNotice } from '../../../test/support/notices.js';
import { serverForTests } from '../../../test/support/serverForTests.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { sendGameAlerts } from '../features/attendance/gameAlerts.js';
import { CHANNEL_SENDERS } from '../features/notices/channels.js';
import { startJobs } from './jobs.js';

const server = await serverForTests();

test('stopping the job runner ends a mailing after its current batch', async () => {
  const { batchSize } = CHANNEL_SENDERS.email;
  const campus = await server.campus();
  await Promise.all(times(batchSize + 1, () => campus.student({ emailOptIn: true })));
  let stopping;
  let sentCount = 0;
  const mailer = {
    async send() {
      sentCount += 1;
      stopping ??= jobs.stop();
    },
  };
  const jobs = await startJobs({ ...server.parts, mailer });
  await sendNotice(campus);
  await waitUntil(() => sentCount > 0);
  await stopping;
  assert.equal(sentCount, batchSize);
});

test('a sweep that fails at several schools still serves the others', async () => {
  const game = { startsAt: new Date(Date.now() + HOUR_MS).toISOString() };
  const matchups = await Promise.all(times(3, async () => (await server.campus()).matchup({ game })));
  const [validMatchup, ...invalidMatchups] = matchups;
  for (const { league } of invalidMatchups) {
    await server.db.updateTable('leagues').set({ sport: 'unknown' }).where('id', '=', league.id).execute();
  }
  await assert.rejects(sendGameAlerts(server.parts), error => error.errors?.length === invalidMatchups.length);
  assert.equal((await getInboxTitles(validMatchup.home.captain, ['reminder'])).length, 1);
});
