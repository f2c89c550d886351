import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { NOTICE } from '../../../test/support/notices.js';
import { serverForTests } from '../../../test/support/serverForTests.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { rowsOf } from './database.js';

const server = await serverForTests();

async function isBlockingAnotherTransaction(db) {
  const query = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  return (await rowsOf(db, query)).length > 0;
}

test("a mass notice succeeds when a recipient's account is deleted concurrently", async () => {
  const campus = await server.campus();
  const student = await campus.student();
  let request;
  await server.db.transaction().execute(async db => {
    await db.deleteFrom('users').where('id', '=', student.id).execute();
    request = campus.admin.send('POST', '/notices', NOTICE);
    await waitUntil(() => isBlockingAnotherTransaction(db));
  });
  const { status, body } = await request;
  assert.deepEqual([status, body.recipientCount], [201, 1]);
});
