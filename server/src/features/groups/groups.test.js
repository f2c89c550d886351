import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcome } from '../../../../test/support/client.js';
import { createGroup, createGroupMatchup } from '../../../../test/support/groups.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const importCsv = (campus, text) =>
  campus.admin.send('POST', '/groups/import', {
    file: { name: 'groups.csv', base64: Buffer.from(text).toString('base64') },
  });
const listGroups = async campus =>
  (await campus.admin.get('/groups')).items.map(({ name, kind, color }) => [name, kind, color]);

test('group names are unique regardless of case and accents', async () => {
  const campus = await server.campus();
  await createGroup(campus, { name: 'Peña Hall' });
  const response = campus.admin.send('POST', '/groups', { name: 'PENA hall', kind: 'residence' });
  assert.deepEqual(await outcome(response), [409, 'There is already a group with that name']);
});

test('an archived group is left out of the list', async () => {
  const campus = await server.campus();
  await campus.admin.patch(`/groups/${(await createGroup(campus)).id}`, { isArchived: true });
  assert.deepEqual(await listGroups(campus), []);
});

test('a group with a team cannot be deleted', async () => {
  const campus = await server.campus();
  const { homeGroup } = await createGroupMatchup(campus);
  const { status, body } = await campus.admin.send('DELETE', `/groups/${homeGroup.id}`);
  assert.deepEqual([status, body.code], [409, 'groups.hasHistory']);
});

test('import reads a file with a BOM, a title row, semicolons and blank rows', async () => {
  const campus = await server.campus();
  await importCsv(
    campus,
    '\uFEFFOur groups\r\n\r\nCOLOR;Type;Chapter name\r\nNavy;Sorority;"Net, ""Gains"""\r\n;;\r\nrojo;Dorm;Peña Hall\r\n',
  );
  assert.deepEqual(await listGroups(campus), [
    ['Net, "Gains"', 'greek', 'blue'],
    ['Peña Hall', 'residence', 'red'],
  ]);
});

test('import updates an existing group and keeps the fields that the file leaves empty', async () => {
  const campus = await server.campus();
  await createGroup(campus, { name: 'Alpha', kind: 'greek', color: 'red' });
  const { body } = await importCsv(campus, 'Name,Type,Color\nALPHA,,teal');
  assert.deepEqual(body, { createdCount: 0, updatedCount: 1 });
  assert.deepEqual(await listGroups(campus), [['Alpha', 'greek', 'teal']]);
});

test('import stores nothing if one row is invalid', async () => {
  const campus = await server.campus();
  const response = importCsv(campus, 'Name\nAlpha\nBeta\nalpha');
  assert.deepEqual(await outcome(response), [400, 'Nothing was imported. Line 4: This group is already on line 2']);
  assert.deepEqual(await listGroups(campus), []);
});

test('import enforces the group limit', async () => {
  const campus = await server.campus();
  await createGroup(campus);
  const names = Array.from({ length: 500 }, (_, index) => `Hall ${index}`);
  const response = importCsv(campus, ['Name', ...names].join('\n'));
  assert.deepEqual(await outcome(response), [409, 'A school can have 500 groups at most']);
});
