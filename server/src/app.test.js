import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertStudents } from '../../test/support/bulkUsers.js';
import { serverForTests } from '../../test/support/serverForTests.js';

const server = await serverForTests();

test('a large reply is compressed', async () => {
  const { admin, school } = await server.campus();
  await insertStudents(server, school.id, 100);
  const headers = { authorization: `Bearer ${admin.session.accessToken}`, 'accept-encoding': 'gzip' };
  const response = await fetch(`${server.origin}/api/players?limit=100`, { headers });
  assert.deepEqual([response.headers.get('content-encoding'), (await response.json()).items.length], ['gzip', 100]);
});
