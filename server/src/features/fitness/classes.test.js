import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf } from '@pinnie/rules/time';
import { outcome } from '../../../../test/support/client.js';
import { createBookedClass, getBookingStates } from '../../../../test/support/fitness.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { transactAtSchool } from '../../platform/transaction.js';
import { cancelClassesInWindow } from './closures.js';

const server = await serverForTests();

const getInboxTitles = async student => (await student.get('/me/inbox')).items.map(({ title }) => title);
const listClassField = async (campus, field) => (await campus.admin.get('/classes')).items.map(item => item[field]);

/** Creates three Tuesday 7 pm classes that span the end of daylight saving time in New York. */
async function createSeries() {
  server.clock.set('2026-10-20T12:00:00Z');
  const campus = await server.campus();
  await createBookedClass(campus, 0, { startsAt: '2026-10-27T23:00:00Z', weekCount: 3 });
  return { campus, classIds: await listClassField(campus, 'id') };
}

test('a weekly class keeps its local time across a clock change', async () => {
  const { campus } = await createSeries();
  const expected = ['2026-10-27T23:00:00.000Z', '2026-11-04T00:00:00.000Z', '2026-11-11T00:00:00.000Z'];
  assert.deepEqual(await listClassField(campus, 'startsAt'), expected);
});

test('includeLater moves the later occurrences and leaves the earlier ones', async () => {
  const { campus, classIds } = await createSeries();
  await campus.admin.patch(`/classes/${classIds[1]}`, { startsAt: '2026-11-04T23:00:00Z', includeLater: true });
  const expected = ['2026-10-27T23:00:00.000Z', '2026-11-04T23:00:00.000Z', '2026-11-11T23:00:00.000Z'];
  assert.deepEqual(await listClassField(campus, 'startsAt'), expected);
});

test('cancelling a series sends each user one notice', async () => {
  const { campus, classIds } = await createSeries();
  const student = await campus.student();
  for (const classId of classIds) await student.post('/bookings', { classId });
  await campus.admin.post(`/classes/${classIds[1]}/cancel`, { includeLater: true });
  assert.deepEqual(await getInboxTitles(student), ['2 of your classes are cancelled']);
});

test('cancelling a class notifies booked and waitlisted users', async () => {
  const campus = await server.campus();
  const { fitnessClass, students } = await createBookedClass(campus, 2, { capacity: 1 });
  await campus.admin.post(`/classes/${fitnessClass.id}/cancel`, { reason: 'The studio is flooded' });
  for (const student of students) {
    const [notice] = (await student.get('/me/inbox')).items;
    assert.match(notice.body, /^The studio is flooded\nSpin · /);
  }
});

test('a cancelled class cannot be booked', async () => {
  const campus = await server.campus();
  const { fitnessClass } = await createBookedClass(campus, 0);
  await campus.admin.post(`/classes/${fitnessClass.id}/cancel`, {});
  const response = campus.admin.send('POST', '/bookings', { classId: fitnessClass.id });
  assert.deepEqual(await outcome(response), [409, 'This class is cancelled']);
});

test('a spot freed while a class is cancelled is filled when the class is restored', async () => {
  const campus = await server.campus();
  const { fitnessClass, students } = await createBookedClass(campus, 2, { capacity: 1 });
  await campus.admin.post(`/classes/${fitnessClass.id}/cancel`, {});
  await students[0].delete(`/bookings/${students[0].booking.id}`);
  assert.deepEqual(await getBookingStates([students[1]]), ['waitlisted']);
  await campus.admin.post(`/classes/${fitnessClass.id}/restore`);
  assert.deepEqual(await getBookingStates([students[1]]), ['booked']);
});

test('a venue change sends a notice and a title change does not', async () => {
  const campus = await server.campus();
  const { fitnessClass, students } = await createBookedClass(campus, 1);
  await campus.admin.patch(`/classes/${fitnessClass.id}`, { title: 'Power Spin' });
  await campus.admin.patch(`/classes/${fitnessClass.id}`, { venue: 'Studio B' });
  assert.deepEqual(await getInboxTitles(students[0]), ['Your class has moved']);
});

test('a capacity below the booked count is rejected', async () => {
  const campus = await server.campus();
  const { fitnessClass } = await createBookedClass(campus, 2);
  const { status, body } = await campus.admin.send('PATCH', `/classes/${fitnessClass.id}`, { capacity: 1 });
  assert.deepEqual([status, body.fields], [409, { capacity: '2 people are booked, so the capacity cannot be lower' }]);
});

test('a class cannot be moved into the past', async () => {
  const campus = await server.campus();
  const { fitnessClass } = await createBookedClass(campus, 0);
  const response = campus.admin.send('PATCH', `/classes/${fitnessClass.id}`, { startsAt: campus.inDays(-1) });
  assert.deepEqual(await outcome(response), [409, 'Choose a time that has not passed']);
});

test('cancelClassesInWindow cancels only the classes at venueKeys within the window', async () => {
  const campus = await server.campus();
  await createBookedClass(campus, 0, { startsAt: campus.inDays(1) });
  await createBookedClass(campus, 0, { startsAt: campus.inDays(2), venue: 'Pool' });
  await createBookedClass(campus, 0, { startsAt: campus.inDays(4) });
  const window = { from: campus.inDays(0), to: campus.inDays(3), venueKeys: ['studioa'], reason: 'Storm' };
  await transactAtSchool(server.parts, campus.school.id, ctx => cancelClassesInWindow(ctx, window));
  assert.deepEqual(await listClassField(campus, 'status'), ['cancelled', 'scheduled', 'scheduled']);
});

test('venue and date audiences include users with a booking', async () => {
  const campus = await server.campus();
  const { fitnessClass } = await createBookedClass(campus, 3);
  const countRecipients = async audience =>
    (await campus.admin.post('/notices', { audience, title: 'Closed', body: 'Storm', channels: ['push'] }))
      .recipientCount;
  assert.equal(await countRecipients({ type: 'venue', refId: 'studio a' }), 3);
  assert.equal(await countRecipients({ type: 'date', refId: dayOf(fitnessClass.startsAt, campus.school.timezone) }), 3);
});

test('playersChanged is announced once for the booked users when a class starts', async t => {
  const campus = await server.campus();
  const { fitnessClass, students } = await createBookedClass(campus, 2, { capacity: 1 });
  const announcedUserIds = [];
  const playersChanged = (ctx, { userIds }) => {
    if (ctx.schoolId === campus.school.id) announcedUserIds.push(...userIds);
  };
  server.parts.features.listeners.push({ playersChanged });
  t.after(() => server.parts.features.listeners.pop());
  server.clock.set(fitnessClass.startsAt);
  await server.parts.features.sweeps.sweepStartedClasses(server.parts);
  await server.parts.features.sweeps.sweepStartedClasses(server.parts);
  assert.deepEqual(announcedUserIds, [students[0].id]);
});
