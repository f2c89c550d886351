import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcome } from '../../../../test/support/client.js';
import { createStaffedClub } from '../../../../test/support/clubs.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();

const getState = async (student, club) => (await student.get(`/clubs/${club.id}`)).myState;
const getLatestNotice = async student => (await student.get('/me/inbox')).items[0];
const listMemberIds = async (reader, club) =>
  (await reader.get(`/clubs/${club.id}/members`)).items.map(({ userId }) => userId);
const eventFields = { title: 'Open practice', startsAt: campus.inDays(2), venue: 'Boathouse' };

test('a request notifies the officers', async () => {
  const { officer, applicant } = await createStaffedClub(campus);
  assert.equal((await getLatestNotice(officer)).body, `${applicant.displayName} asked to join.`);
});

test('the member list has officers first and no applicants', async () => {
  const { club, officer, member, applicant } = await createStaffedClub(campus);
  assert.deepEqual(await listMemberIds(applicant, club), [officer.id, member.id]);
});

test('an officer approves a request', async () => {
  const { club, officer, applicant } = await createStaffedClub(campus);
  await officer.put(`/clubs/${club.id}/members/${applicant.id}`, { state: 'member' });
  assert.equal(await getState(applicant, club), 'member');
});

test('an officer declines a request, and the applicant is notified', async () => {
  const { club, officer, applicant } = await createStaffedClub(campus);
  await officer.delete(`/clubs/${club.id}/members/${applicant.id}`);
  assert.equal(await getState(applicant, club), null);
  assert.equal((await getLatestNotice(applicant)).body, 'Your request to join was declined.');
});

test('neither a member nor the applicant can approve a request', async () => {
  const { club, member, applicant } = await createStaffedClub(campus);
  for (const sender of [member, applicant]) {
    const { status } = await sender.send('PUT', `/clubs/${club.id}/members/${applicant.id}`, { state: 'member' });
    assert.equal(status, 403);
  }
});

test('a withdrawn request cannot be approved', async () => {
  const { club, officer, applicant } = await createStaffedClub(campus);
  await applicant.delete(`/clubs/${club.id}/members/${applicant.id}`);
  const response = officer.send('PUT', `/clubs/${club.id}/members/${applicant.id}`, { state: 'member' });
  assert.deepEqual(await outcome(response), [409, 'That request has been withdrawn']);
});

test('an officer cannot appoint or remove another officer', async () => {
  const { club, officer, member } = await createStaffedClub(campus);
  const path = `/clubs/${club.id}/members/${member.id}`;
  assert.equal((await officer.send('PUT', path, { state: 'officer' })).status, 403);
  await campus.admin.put(path, { state: 'officer' });
  assert.equal((await officer.send('PUT', path, { state: 'member' })).status, 403);
  assert.equal((await officer.send('DELETE', path)).status, 403);
});

test('a member with a private card is hidden from non-members', async () => {
  const { club, officer, member, applicant } = await createStaffedClub(campus);
  await member.patch('/me', { cardPrivate: true });
  assert.deepEqual(await listMemberIds(applicant, club), [officer.id]);
  assert.deepEqual(await listMemberIds(officer, club), [officer.id, member.id]);
});

test('a posted event notifies members and not applicants', async () => {
  const { club, officer, member, applicant } = await createStaffedClub(campus);
  await officer.post(`/clubs/${club.id}/events`, eventFields);
  assert.equal((await getLatestNotice(member)).title, `New event: ${club.name}`);
  assert.equal(await getLatestNotice(applicant), undefined);
});

test('a cancelled event stays on the club page and notifies members', async () => {
  const { club, officer, member } = await createStaffedClub(campus);
  const event = await officer.post(`/clubs/${club.id}/events`, eventFields);
  await officer.post(`/club-events/${event.id}/cancel`);
  assert.equal((await member.get(`/clubs/${club.id}`)).events[0].status, 'cancelled');
  assert.equal((await getLatestNotice(member)).title, `Event cancelled: ${club.name}`);
});

test('club names are unique regardless of case and accents', async () => {
  await campus.admin.post('/clubs', { name: 'Fútbol Sala' });
  const response = campus.admin.send('POST', '/clubs', { name: 'futbol sala' });
  assert.deepEqual(await outcome(response), [409, 'There is already a club with that name']);
});

test('changing school ends club memberships', async () => {
  const { club, officer, member } = await createStaffedClub(campus);
  await officer.patch('/me', { schoolId: (await server.campus()).school.id });
  assert.deepEqual(await listMemberIds(member, club), [member.id]);
});
