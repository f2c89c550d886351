import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { serverForTests } from '../../../test/support/serverForTests.js';
import { createSsoSchool } from '../../../test/support/sso.js';

const server = await serverForTests();

const runCommand = (...args) =>
  promisify(execFile)(process.execPath, [`${import.meta.dirname}/configureSso.js`, ...args], {
    env: { ...process.env, ...server.environment },
  });

test('every missing or invalid option is reported', async () => {
  const expected = { code: 1, stderr: /--issuer .*https.*\n.*--client-id.*\n.*SSO_CLIENT_SECRET/ };
  await assert.rejects(runCommand('--school', 'Any College', '--issuer', server.origin), expected);
});

test('--remove disables single sign-on for the school', async t => {
  const { school, provider } = await createSsoSchool(server);
  t.after(provider.close);
  await runCommand('--school', school.name, '--remove');
  assert.equal((await server.stranger.send('POST', '/auth/sso', { schoolId: school.id })).status, 404);
});
