import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFutureDay, sendNotice } from '../../../../test/support/notices.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
await campus.admin.patch('/me', { displayName: 'Inés Duarte' });
const { game } = await campus.matchup();
await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled' });
await sendNotice(campus, { title: 'Café {{actor}} $t(errors.notFound)' });

const CANCELLATION_TEXT = 'Inés Duarte cancelled Net Gains vs Brick Layers';
const NOTICE_TEXT = 'Inés Duarte sent "Café {{actor}} $t(errors.notFound)" to 3 people';

async function listTexts(query, admin = campus.admin) {
  const { items } = await admin.get(`/admin/log?${new URLSearchParams(query)}`);
  return items.map(entry => entry.text);
}

test('entries are sentences, newest first, with user text left uninterpreted', async () => {
  assert.deepEqual(await listTexts({ limit: 2 }), [NOTICE_TEXT, CANCELLATION_TEXT]);
});

test('a search can combine the actor, the verb and a team name', async () => {
  assert.deepEqual(await listTexts({ q: 'ines cancelled brick' }), [CANCELLATION_TEXT]);
});

test('a search ignores case and accents', async () => {
  assert.deepEqual(await listTexts({ q: 'CAFE' }), [NOTICE_TEXT]);
});

test('a LIKE wildcard in a search is literal', async () => {
  assert.deepEqual(await listTexts({ q: 'n%s' }), []);
});

test('the date filter excludes other days', async () => {
  assert.deepEqual(await listTexts({ date: getFutureDay(campus, 2).date }), []);
});

test('the cursor continues after the last entry of a page', async () => {
  const { next } = await campus.admin.get('/admin/log?limit=1');
  assert.deepEqual(await listTexts({ limit: 1, cursor: next }), [CANCELLATION_TEXT]);
});

test('a search does not match the entries of another school', async () => {
  assert.deepEqual(await listTexts({ q: 'duarte' }, (await server.campus()).admin), []);
});
