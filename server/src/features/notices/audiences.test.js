import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBookedClass } from '../../../../test/support/fitness.js';
import { getFutureDay, sendNotice } from '../../../../test/support/notices.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const [firstDay, secondDay] = [getFutureDay(campus, 2), getFutureDay(campus, 3)];

const league = await campus.league({ divisions: ['East', 'West'].map(name => ({ name, maxTeams: 8 })) });
const westDivisionId = league.divisions[1].id;
const [east1, east2] = [await campus.team(league, { profile: { emailOptIn: true } }), await campus.team(league)];
const [west1, west2] = [
  await campus.team({ divisionId: westDivisionId }),
  await campus.team({ divisionId: westDivisionId }),
];
await campus.game(east1, east2, { startsAt: firstDay.getInstant('23:00'), venue: 'Court 1' });
await campus.game(east2, east1, { startsAt: firstDay.getInstant('18:00'), venue: 'Court 1' });
await campus.game(west1, west2, { startsAt: secondDay.getInstant('19:00'), venue: 'Court 1' });
await campus.game(west1, west2, { startsAt: campus.inDays(-2), venue: 'Studio A' });
const { students } = await createBookedClass(campus, 1, { startsAt: firstDay.getInstant('07:00'), venue: 'Studio A' });

const formerMember = await campus.student();
await formerMember.post('/teams/join', { inviteCode: east1.inviteCode });
await campus.admin.delete(`/teams/${east1.id}/members/${formerMember.id}`);

const people = {
  east1: east1.captain,
  east2: east2.captain,
  west1: west1.captain,
  west2: west2.captain,
  classMember: students[0],
  formerMember,
  admin: campus.admin,
  otherSchool: (await server.campus()).admin,
};

async function sendAndListRecipients(audience) {
  const notice = await sendNotice(campus, { audience, channels: [] });
  const names = [];
  for (const [name, person] of Object.entries(people)) {
    const { items } = await person.get('/me/inbox');
    names.push(...items.filter(message => message.id === notice.id).map(() => name));
  }
  assert.equal(notice.recipientCount, names.length);
  return names;
}

test('a league audience is the active members of its teams', async () => {
  assert.deepEqual(await sendAndListRecipients({ type: 'league', refId: league.id }), [
    'east1',
    'east2',
    'west1',
    'west2',
  ]);
});

test('a division audience excludes the other divisions', async () => {
  assert.deepEqual(await sendAndListRecipients({ type: 'division', refId: westDivisionId }), ['west1', 'west2']);
});

test('a venue audience ignores case and spacing, and counts a player with two games once', async () => {
  assert.deepEqual(await sendAndListRecipients({ type: 'venue', refId: 'court1' }), [
    'east1',
    'east2',
    'west1',
    'west2',
  ]);
});

test('a venue audience includes upcoming classes and excludes past games', async () => {
  assert.deepEqual(await sendAndListRecipients({ type: 'venue', refId: 'Studio A' }), ['classMember']);
});

test('a date audience is everyone with a game or a booking on that local day', async () => {
  assert.deepEqual(await sendAndListRecipients({ type: 'date', refId: firstDay.date }), [
    'east1',
    'east2',
    'classMember',
  ]);
});

test('a venue narrows a date audience', async () => {
  assert.deepEqual(await sendAndListRecipients({ type: 'date', refId: firstDay.date, venue: 'Court 1' }), [
    'east1',
    'east2',
  ]);
});

test('a date narrows a venue audience', async () => {
  assert.deepEqual(await sendAndListRecipients({ type: 'venue', refId: 'Court 1', date: secondDay.date }), [
    'west1',
    'west2',
  ]);
});

test('the everyone audience is every account of the school and no other', async () => {
  const expected = Object.keys(people).filter(name => name !== 'otherSchool');
  assert.deepEqual(await sendAndListRecipients({ type: 'everyone' }), expected);
});

test('the preview counts all recipients and those who accept email', async () => {
  const counts = await campus.admin.post('/notices/preview', { audience: { type: 'league', refId: league.id } });
  assert.deepEqual(counts, { recipientCount: 4, emailCount: 1 });
});

test('a venue audience includes the players of a game that is under way', async () => {
  const liveCampus = await server.campus();
  await liveCampus.matchup({ game: { startsAt: liveCampus.inDays(-0.01), venue: 'North Field' } });
  const notice = await sendNotice(liveCampus, { audience: { type: 'venue', refId: 'North Field' } });
  assert.equal(notice.recipientCount, 2);
});

test('the venue options include a venue that only a class uses', async () => {
  const fitnessCampus = await server.campus();
  await createBookedClass(fitnessCampus, 0, { venue: 'Pool' });
  assert.deepEqual((await fitnessCampus.admin.get('/notices/audiences')).venues, ['Pool']);
});
