import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTICES_PER_HOUR, TEMPLATES_MAX } from '@pinnie/rules/notices';
import { HOUR_MS } from '@pinnie/rules/time';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { NOTICE, getInboxTitles, sendNotice } from '../../../../test/support/notices.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const getRemainingCount = async ({ admin }) => (await admin.get('/notices/quota')).remainingCount;
const getSendStatus = async ({ admin }, fields) =>
  (await admin.send('POST', '/notices', { ...NOTICE, ...fields })).status;

test('12 concurrent notices yield exactly 10 sends', async () => {
  const campus = await server.campus();
  const statuses = await Promise.all(times(12, () => getSendStatus(campus)));
  assert.deepEqual(countBy(statuses), { 201: 10, 429: 2 });
});

test('the hourly limit resets after an hour', async () => {
  const campus = await server.campus();
  await Promise.all(times(NOTICES_PER_HOUR, () => sendNotice(campus)));
  server.clock.advance(HOUR_MS);
  assert.equal(await getSendStatus(campus), 201);
});

test('an empty or oversized title or body is rejected and does not count toward the limit', async () => {
  const campus = await server.campus();
  for (const fields of [{ title: '  ' }, { body: '\n' }, { title: 'x'.repeat(61) }, { body: 'x'.repeat(501) }]) {
    assert.equal(await getSendStatus(campus, fields), 400);
  }
  assert.equal(await getRemainingCount(campus), NOTICES_PER_HOUR);
});

test('an automatic notice does not count toward the limit', async () => {
  const campus = await server.campus();
  const { game } = await campus.matchup();
  await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled' });
  assert.equal(await getRemainingCount(campus), NOTICES_PER_HOUR);
});

test('the inbox lists the newest notice first', async () => {
  const campus = await server.campus();
  for (const title of ['First', 'Second']) await sendNotice(campus, { title });
  assert.deepEqual(await getInboxTitles(campus.admin), ['Second', 'First']);
});

test('readCount counts each reader once', async () => {
  const campus = await server.campus();
  const student = await campus.student();
  const { id } = await sendNotice(campus);
  await Promise.all([student.post('/me/inbox/read', { id }), student.post('/me/inbox/read', {})]);
  assert.equal((await campus.admin.get(`/notices/${id}`)).readCount, 1);
});

test('marking one notice as read leaves the others unread', async () => {
  const campus = await server.campus();
  const { id } = await sendNotice(campus);
  await sendNotice(campus);
  await campus.admin.post('/me/inbox/read', { id });
  assert.deepEqual(await campus.admin.get('/me/inbox/unread'), { count: 1 });
});

test('the unread recipient list excludes readers', async () => {
  const campus = await server.campus();
  const student = await campus.student();
  const { id } = await sendNotice(campus);
  await campus.admin.post('/me/inbox/read', { id });
  const { items } = await campus.admin.get(`/notices/${id}/recipients?filter=unread`);
  assert.deepEqual(
    items.map(recipient => recipient.userId),
    [student.id],
  );
});

test('the history lists mass notices and cancellations, and omits routine alerts', async () => {
  const campus = await server.campus();
  const { game } = await campus.matchup();
  await sendNotice(campus);
  await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled' });
  const { items } = await campus.admin.get('/notices');
  assert.deepEqual(
    items.map(notice => notice.kind),
    ['cancellation', 'announcement'],
  );
});

test('saving a template with an existing title replaces its body', async () => {
  const { admin } = await server.campus();
  for (const body of ['Old', 'New']) await admin.post('/notice-templates', { title: 'Rain', body });
  assert.deepEqual(
    (await admin.get('/notice-templates')).items.map(template => template.body),
    ['New'],
  );
});

test('a school cannot exceed TEMPLATES_MAX templates', async () => {
  const { admin } = await server.campus();
  const saveTemplate = index => admin.send('POST', '/notice-templates', { title: `Template ${index}`, body: 'Text' });
  const replies = await Promise.all(times(TEMPLATES_MAX + 1, saveTemplate));
  assert.deepEqual(countBy(replies, 'status'), { 201: TEMPLATES_MAX, 409: 1 });
});
