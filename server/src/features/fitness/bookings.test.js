import assert from 'node:assert/strict';
import { test } from 'node:test';
import countBy from 'lodash/countBy.js';
import { outcome } from '../../../../test/support/client.js';
import { createBookedClass, getBookingStates } from '../../../../test/support/fitness.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();

const cancelBooking = student => student.delete(`/bookings/${student.booking.id}`);
const countNotices = async student => (await student.get('/me/inbox')).items.length;

test('a full class waitlists further bookings in order', async () => {
  const { students } = await createBookedClass(campus, 4);
  assert.deepEqual(
    students.map(({ booking }) => [booking.state, booking.waitlistPosition]),
    [
      ['booked', null],
      ['booked', null],
      ['waitlisted', 1],
      ['waitlisted', 2],
    ],
  );
});

test('a promoted user gets a push and an email', async () => {
  const { students } = await createBookedClass(campus, 3);
  await cancelBooking(students[0]);
  await server.runJobs();
  const expected = ['A spot opened up, and it is yours'];
  assert.deepEqual(
    server.push.sentTo(students[2].id).map(({ title }) => title),
    expected,
  );
  assert.deepEqual(
    server.mailbox.sentTo(students[2].email).map(({ subject }) => subject),
    expected,
  );
});

test('concurrent bookings never exceed the capacity', async () => {
  const { fitnessClass } = await createBookedClass(campus, 0);
  const students = await Promise.all(Array.from({ length: 8 }, () => campus.student()));
  const bookings = await Promise.all(students.map(student => student.post('/bookings', { classId: fitnessClass.id })));
  assert.deepEqual(countBy(bookings, 'state'), { booked: 2, waitlisted: 6 });
});

test('concurrent cancellations promote one user each, with one notice each', async () => {
  const { students } = await createBookedClass(campus, 5);
  await Promise.all(students.slice(0, 2).map(cancelBooking));
  const waitlisted = students.slice(2);
  assert.deepEqual(await getBookingStates(waitlisted), ['booked', 'booked', 'waitlisted']);
  assert.deepEqual(await Promise.all(waitlisted.map(countNotices)), [1, 1, 0]);
});

test('cancelling one booking twice frees one spot', async () => {
  const { students } = await createBookedClass(campus, 4);
  await Promise.all([cancelBooking(students[0]), cancelBooking(students[0])]);
  assert.deepEqual(await getBookingStates(students.slice(2)), ['booked', 'waitlisted']);
});

test('a user who rejoins the waitlist goes to its end', async () => {
  const { fitnessClass, students } = await createBookedClass(campus, 4);
  await cancelBooking(students[2]);
  await students[2].post('/bookings', { classId: fitnessClass.id });
  await campus.admin.patch(`/classes/${fitnessClass.id}`, { capacity: 3 });
  assert.deepEqual(await getBookingStates(students.slice(2)), ['waitlisted', 'booked']);
});

test('a second booking of the same class is rejected', async () => {
  const { fitnessClass, students } = await createBookedClass(campus, 1);
  const response = students[0].send('POST', '/bookings', { classId: fitnessClass.id });
  assert.deepEqual(await outcome(response), [409, 'You already have a spot in this class']);
});

test('booking and cancelling close at the start time', async () => {
  const { fitnessClass, students } = await createBookedClass(campus, 1);
  const lateStudent = await campus.student();
  server.clock.set(fitnessClass.startsAt);
  const expected = [409, 'This class has already started'];
  assert.deepEqual(await outcome(lateStudent.send('POST', '/bookings', { classId: fitnessClass.id })), expected);
  assert.deepEqual(await outcome(students[0].send('DELETE', `/bookings/${students[0].booking.id}`)), expected);
});

test('changing school frees the spot for the waitlist', async () => {
  const { students } = await createBookedClass(campus, 3);
  await students[0].patch('/me', { schoolId: (await server.campus()).school.id });
  assert.deepEqual(await getBookingStates([students[2]]), ['booked']);
});
