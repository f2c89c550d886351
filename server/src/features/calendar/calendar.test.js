import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const { admin } = campus;

/** Fetches the user's feed without a session, and returns each VEVENT as an object of its properties. */
async function fetchEvents(user) {
  const { url } = await user.get('/me/calendar');
  const unfoldedText = (await (await fetch(url)).text()).replaceAll('\r\n ', '');
  const eventBlocks = unfoldedText.split('\r\nBEGIN:VEVENT\r\n').slice(1);
  return eventBlocks.map(block =>
    Object.fromEntries([...block.matchAll(/^([A-Z]+)[^:]*:(.*)$/gm)].map(([, name, value]) => [name, value])),
  );
}

test('a moved game keeps its UID and gets a higher SEQUENCE', async () => {
  const { home, game } = await campus.matchup();
  const [original] = await fetchEvents(home.captain);
  await admin.patch(`/games/${game.id}`, { startsAt: game.endsAt });
  const [moved] = await fetchEvents(home.captain);
  assert.equal(moved.UID, original.UID);
  assert.equal(moved.DTSTART, original.DTEND);
  assert.ok(Number(moved.SEQUENCE) > Number(original.SEQUENCE));
});

test('a cancelled game stays in the feed as CANCELLED', async () => {
  const { home, game } = await campus.matchup();
  await admin.patch(`/games/${game.id}`, { status: 'cancelled' });
  const [event] = await fetchEvents(home.captain);
  assert.deepEqual([event.STATUS, event.SUMMARY], ['CANCELLED', 'Cancelled: Net Gains vs Brick Layers']);
});

test('separators in a team name are escaped', async () => {
  const { home } = await campus.matchup();
  await admin.patch(`/teams/${home.id}`, { name: 'Net, Gains; Inc' });
  const [event] = await fetchEvents(home.captain);
  assert.equal(event.SUMMARY, 'Net\\, Gains\\; Inc vs Brick Layers');
});

test('a class is in the feed of a booked student and not of a waitlisted one', async () => {
  const { id: classId } = await admin.post('/classes', { title: 'Spin', startsAt: campus.inDays(1), capacity: 1 });
  const [bookedStudent, waitlistedStudent] = [await campus.student(), await campus.student()];
  await bookedStudent.post('/bookings', { classId });
  await waitlistedStudent.post('/bookings', { classId });
  assert.equal((await fetchEvents(bookedStudent))[0].SUMMARY, 'Spin');
  assert.deepEqual(await fetchEvents(waitlistedStudent), []);
});

test("a club's events enter the feed when the request to join is approved", async () => {
  const club = await admin.post('/clubs', { name: 'Climbing', description: 'Weekly bouldering' });
  await admin.post(`/clubs/${club.id}/events`, { title: 'Open wall', startsAt: campus.inDays(1) });
  const student = await campus.student();
  await student.post(`/clubs/${club.id}/requests`);
  assert.deepEqual(await fetchEvents(student), []);
  await admin.put(`/clubs/${club.id}/members/${student.id}`, { state: 'member' });
  assert.equal((await fetchEvents(student))[0].SUMMARY, 'Open wall');
});

test('a reset revokes the old link', async () => {
  const student = await campus.student();
  const oldLink = await student.get('/me/calendar');
  const newLink = await student.post('/me/calendar/reset');
  assert.deepEqual([(await fetch(oldLink.url)).status, (await fetch(newLink.url)).status], [404, 200]);
});

test('changing school revokes the link', async () => {
  const student = await campus.student();
  const { url } = await student.get('/me/calendar');
  await student.patch('/me', { schoolId: (await server.campus()).school.id });
  assert.equal((await fetch(url)).status, 404);
});
