import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishWaiver } from '../../../../test/support/leagues.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { findUsersWithoutWaiver } from './queries.js';

const server = await serverForTests();

const acceptWaiver = (student, waiver) => student.post(`/waivers/${waiver.id}/acceptances`);
const findUncleared = (campus, students) =>
  findUsersWithoutWaiver(
    { db: server.db, schoolId: campus.school.id },
    students.map(student => student.id),
  );

async function createAcceptedWaiver(profile) {
  const campus = await server.campus();
  const [waiver, student] = await Promise.all([publishWaiver(campus), campus.student(profile)]);
  await acceptWaiver(student, waiver);
  return { campus, waiver, student };
}

test('only students who have not accepted the waiver are uncleared', async () => {
  const { campus, student } = await createAcceptedWaiver();
  const newcomer = await campus.student();
  assert.deepEqual(await findUncleared(campus, [student, newcomer]), [newcomer.id]);
});

test('nobody is uncleared once the waiver is no longer required', async () => {
  const { campus, waiver } = await createAcceptedWaiver();
  await campus.admin.patch(`/waivers/${waiver.id}`, { isRequired: false });
  assert.deepEqual(await findUncleared(campus, [await campus.student()]), []);
});

test('a new version must be accepted again', async () => {
  const { campus, student } = await createAcceptedWaiver();
  const { id } = await publishWaiver(campus);
  assert.deepEqual(await student.get('/me/waiver'), { waiver: { id, version: 2, acceptedAt: null } });
});

test('a superseded version cannot be accepted', async () => {
  const { campus, waiver } = await createAcceptedWaiver();
  await publishWaiver(campus);
  await assert.rejects(acceptWaiver(await campus.student(), waiver), /409 This version of the waiver is no longer/);
});

test('staff still see who accepted a superseded version', async () => {
  const { campus, waiver, student } = await createAcceptedWaiver({ displayName: 'Zoë Walker' });
  await publishWaiver(campus);
  const { items } = await campus.admin.get(`/waivers/${waiver.id}/acceptances?q=zoe`);
  assert.deepEqual(
    items.map(acceptance => acceptance.userId),
    [student.id],
  );
});

test('accepting twice keeps the first time', async () => {
  const { waiver, student } = await createAcceptedWaiver();
  const expected = await student.get('/me/waiver');
  server.clock.advance(60_000);
  await acceptWaiver(student, waiver);
  assert.deepEqual(await student.get('/me/waiver'), expected);
});

test('unchanged text is not published as a new version', async () => {
  const { campus, waiver } = await createAcceptedWaiver();
  await assert.rejects(campus.admin.post('/waivers', waiver), /409 This is the same text/);
});

test('the acceptance count leaves out deleted accounts', async () => {
  const { campus, waiver, student } = await createAcceptedWaiver();
  await acceptWaiver(await campus.student(), waiver);
  await student.delete('/me');
  assert.equal((await campus.admin.get('/waivers')).items[0].acceptanceCount, 1);
});

test('the export keeps a name from running as a formula', async () => {
  const { campus, waiver, student } = await createAcceptedWaiver({ displayName: '=1+1' });
  const csv = await campus.admin.get(`/waivers/${waiver.id}/export`);
  assert.ok(csv.includes(`"'=1+1",${student.email},1,`));
});
