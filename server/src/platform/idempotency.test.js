import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@pinnie/rules/time';
import { serverForTests } from '../../../test/support/serverForTests.js';

const KEY_HEADER = { 'Idempotency-Key': 'key-1' };

const server = await serverForTests();

async function createRegistration() {
  const campus = await server.campus();
  const league = await campus.league({ regCloses: campus.inDays(60) });
  const student = await campus.student();
  const createTeam = (name, sender = student) =>
    sender.send('POST', '/teams', { divisionId: league.divisionId, name }, KEY_HEADER);
  return { campus, league, student, createTeam };
}

test('concurrent requests with one key all get the first response', async () => {
  const { createTeam } = await createRegistration();
  const responses = await Promise.all(Array.from({ length: 5 }, () => createTeam('Net Gains')));
  for (const response of responses) assert.deepEqual([response.status, response.body], [201, responses[0].body]);
});

test('two users can use the same key', async () => {
  const { campus, createTeam } = await createRegistration();
  await createTeam('Net Gains');
  const response = await createTeam('Brick Layers', await campus.student());
  assert.equal(response.body.name, 'Brick Layers');
});

test('a rejected request does not consume its key', async () => {
  const { campus, league, createTeam } = await createRegistration();
  await campus.team(league, { name: 'Net Gains' });
  assert.equal((await createTeam('Net Gains')).status, 409);
  assert.equal((await createTeam('Brick Layers')).status, 201);
});

test('a key cannot be reused on another route', async () => {
  const { student, createTeam } = await createRegistration();
  await createTeam('Net Gains');
  const response = await student.send('PATCH', '/me', { displayName: 'Maya' }, KEY_HEADER);
  assert.deepEqual([response.status, response.body.code], [409, 'errors.keyReused']);
});

for (const [ageInDays, expectedStatus] of [
  [29, 201],
  [31, 409],
]) {
  test(`repeating a team's creation after ${ageInDays} days gives ${expectedStatus}`, async () => {
    const { createTeam } = await createRegistration();
    await createTeam('Net Gains');
    server.clock.advance(ageInDays * DAY_MS);
    await server.runJobs();
    assert.equal((await createTeam('Net Gains')).status, expectedStatus);
  });
}
