import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { MINUTE_MS } from '@pinnie/rules/time';
import times from 'lodash/times.js';
import { NOTICE, sendNotice } from '../../../../test/support/notices.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { deliverQueued } from './deliver.js';

const server = await serverForTests();
afterEach(() => {
  server.push.isFailing = false;
});

const createSubscriber = campus => campus.student({ emailOptIn: true });
const countEmails = person => server.mailbox.sentTo(person.email).length;
const countPushes = (person, kind = 'announcement') =>
  server.push.sentTo(person.id).filter(push => push.kind === kind).length;
const getStatus = async ({ admin }, { id }) => (await admin.get(`/notices/${id}`)).status;

async function deliverAll() {
  await deliverQueued(server.parts, 'push');
  await deliverQueued(server.parts, 'email');
}

async function sendWithRejectedAddress(subscriberCount) {
  const campus = await server.campus();
  const rejected = await createSubscriber(campus);
  const others = await Promise.all(times(subscriberCount, () => createSubscriber(campus)));
  server.mailbox.refused.add(rejected.email);
  const notice = await sendNotice(campus);
  await deliverAll();
  return { campus, notice, rejected, others };
}

test('email goes only to opted-in users, once each', async () => {
  const campus = await server.campus();
  const people = [await createSubscriber(campus), await campus.student({ emailOptIn: false })];
  await sendNotice(campus);
  await deliverAll();
  await deliverAll();
  assert.deepEqual(people.map(countEmails), [1, 0]);
});

for (const [channels, expected] of [
  [['push'], { pushes: 1, emails: 0 }],
  [['email'], { pushes: 0, emails: 1 }],
  [[], { pushes: 0, emails: 0 }],
]) {
  test(`channels [${channels}] use the inbox and no other channel`, async () => {
    const campus = await server.campus();
    const student = await createSubscriber(campus);
    await sendNotice(campus, { channels });
    await deliverAll();
    assert.deepEqual({ pushes: countPushes(student), emails: countEmails(student) }, expected);
    assert.equal((await student.get('/me/inbox')).items[0].title, NOTICE.title);
  });
}

for (const [action, kind, change] of [
  ['cancelling', 'cancellation', { status: 'cancelled' }],
  ['postponing', 'cancellation', { status: 'postponed' }],
  ['moving', 'change', { venue: 'Court 9' }],
]) {
  test(`${action} a game sends a push and an email`, async () => {
    const campus = await server.campus();
    const { game, away } = await campus.matchup({ profile: { emailOptIn: true } });
    await campus.admin.patch(`/games/${game.id}`, change);
    await deliverAll();
    assert.deepEqual([countPushes(away.captain, kind), countEmails(away.captain)], [1, 1]);
  });
}

test('a notice is queued until the job queue has delivered it', async () => {
  const campus = await server.campus();
  const notice = await sendNotice(campus);
  assert.equal(notice.status, 'queued');
  await server.runJobs();
  assert.equal(await getStatus(campus, notice), 'sent');
});

test('the unsubscribe link in an email stops further email', async () => {
  const campus = await server.campus();
  const student = await createSubscriber(campus);
  await sendNotice(campus);
  await deliverAll();
  const [path] = server.mailbox.sentTo(student.email)[0].text.match(/\/unsubscribe\?token=\S+/);
  await server.stranger.post(path);
  await sendNotice(campus);
  await deliverAll();
  assert.equal(countEmails(student), 1);
});

test('an unsubscribe token with a wrong signature changes nothing', async () => {
  const student = await createSubscriber(await server.campus());
  assert.equal((await server.stranger.send('POST', `/unsubscribe?token=${student.id}.abc`)).status, 404);
  assert.equal((await student.get('/me')).emailOptIn, true);
});

test('a sign-in code is emailed to a user who opted out', async () => {
  const student = await (await server.campus()).student({ emailOptIn: false });
  await server.stranger.post('/auth/code', { email: student.email });
  await server.runJobs();
  assert.equal(countEmails(student), 1);
});

test('one rejected address does not block the other recipients', async () => {
  const { others } = await sendWithRejectedAddress(11);
  assert.deepEqual(others.map(countEmails), Array(11).fill(1));
});

test('a rejected address marks the notice failed and is listed as not reached', async () => {
  const { campus, notice, rejected } = await sendWithRejectedAddress(1);
  const { status, failedCount } = await campus.admin.get(`/notices/${notice.id}`);
  const { items } = await campus.admin.get(`/notices/${notice.id}/recipients?filter=failed`);
  assert.deepEqual([status, failedCount, items.map(recipient => recipient.userId)], ['failed', 1, [rejected.id]]);
});

test('retry sends only the failed channel to the recipients who missed it', async () => {
  const { campus, notice, rejected, others } = await sendWithRejectedAddress(1);
  server.mailbox.refused.delete(rejected.email);
  await campus.admin.post(`/notices/${notice.id}/retry`);
  await deliverAll();
  for (const person of [rejected, ...others]) assert.deepEqual([countEmails(person), countPushes(person)], [1, 1]);
  assert.equal(await getStatus(campus, notice), 'sent');
});

test('retry of a notice that has not failed is a 409', async () => {
  const campus = await server.campus();
  const notice = await sendNotice(campus, { channels: [] });
  assert.equal((await campus.admin.send('POST', `/notices/${notice.id}/retry`)).status, 409);
});

test('a transient push failure is retried automatically', async () => {
  const campus = await server.campus();
  server.push.isFailing = true;
  const notice = await sendNotice(campus);
  await deliverAll();
  server.push.isFailing = false;
  await deliverAll();
  assert.deepEqual([await getStatus(campus, notice), countPushes(campus.admin)], ['sent', 1]);
});

test('a push that still fails after 30 minutes marks the notice failed', async () => {
  const campus = await server.campus();
  server.push.isFailing = true;
  const notice = await sendNotice(campus);
  server.clock.advance(31 * MINUTE_MS);
  await deliverAll();
  assert.equal(await getStatus(campus, notice), 'failed');
});

test('a cancellation is delivered before an older mass notice', async () => {
  const campus = await server.campus();
  const { game, home } = await campus.matchup({ profile: { emailOptIn: true } });
  await sendNotice(campus);
  await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled' });
  await deliverAll();
  const subjects = server.mailbox.sentTo(home.captain.email).map(message => message.subject);
  assert.deepEqual(subjects, ['Your game is cancelled', NOTICE.title]);
});
