import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, test } from 'node:test';
import { onServer } from '../../dev/database.js';
import { startMailbox } from '../../dev/standIns/mailbox.js';
import { insertStudents } from '../support/bulkUsers.js';
import { createDeployment } from '../support/deployment.js';
import { waitUntil } from '../support/waitUntil.js';

const STUDENT_COUNT = 150;
const RECOVERY_TIMEOUT_MS = 60_000;

const countAddressesReached = mailbox => new Set(mailbox.messages.map(message => message.to)).size;

/** Sends a notice by email to `STUDENT_COUNT` students, and returns after the first message and before the last. */
async function startMailing(context) {
  const deployment = await createDeployment();
  context.after(() => deployment.stop());
  const server = await deployment.startServer();
  const { admin, school } = await deployment.createCampus(server);
  await insertStudents(deployment, school.id, STUDENT_COUNT);
  await admin.post('/notices', { audience: { type: 'everyone' }, title: 'Storm', body: 'Closed', channels: ['email'] });
  await waitUntil(() => deployment.mailbox.messages.length > 0);
  return { deployment, server };
}

async function assertMailingResumes(deployment, restoreService) {
  assert.ok(countAddressesReached(deployment.mailbox) < STUDENT_COUNT, 'The mailing finished before the failure');
  await restoreService?.();
  const sentNotice = deployment.db.selectFrom('notices').select('id').where('status', '=', 'sent');
  await waitUntil(() => countAddressesReached(deployment.mailbox) === STUDENT_COUNT, RECOVERY_TIMEOUT_MS);
  assert.ok(await waitUntil(() => sentNotice.executeTakeFirst()));
}

describe('an acknowledged mailing reaches everyone within a minute', { concurrency: true }, () => {
  test('after the server is killed', async context => {
    const { deployment, server } = await startMailing(context);
    await server.kill('SIGKILL');
    await assertMailingResumes(deployment, () => deployment.startServer());
  });

  test('after every database connection is dropped', async context => {
    const { deployment } = await startMailing(context);
    const terminateAll = 'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1';
    await onServer(client => client.query(terminateAll, [deployment.database.name]));
    await assertMailingResumes(deployment);
  });

  test('after an SMTP outage', async context => {
    const { deployment } = await startMailing(context);
    const { port, messages } = deployment.mailbox;
    await deployment.mailbox.close();
    const brokenSmtpServer = createServer(socket => socket.destroy()).listen(port, '127.0.0.1');
    await once(brokenSmtpServer, 'connection');
    await once(brokenSmtpServer.close(), 'close');

    await assertMailingResumes(deployment, async () => {
      deployment.mailbox = await startMailbox({ port, messages });
    });
  });
});
