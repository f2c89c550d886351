import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const [ana, ben, cy, dee, eli] = await Promise.all([1, 2, 3, 4, 5].map(() => campus.student()));

async function createLeagueWithGames(leagueFields, homePlayers, awayPlayers, games) {
  const league = await campus.league(leagueFields);
  const home = await campus.team(league, { players: homePlayers });
  const away = await campus.team(league, { players: awayPlayers });
  for (const { daysAgo, venue, result } of games) {
    const game = await campus.game(home, away, { startsAt: campus.inDays(-daysAgo), venue });
    if (result) await campus.admin.patch(`/games/${game.id}`, result);
  }
}

const FINAL = { status: 'final', homeScore: 2, awayScore: 1 };

// Created out of order, and named so that alphabetical order is wrong too.
await createLeagueWithGames(
  { season: 'Spring', sport: 'basketball' },
  [ana],
  [dee],
  [
    { daysAgo: 10, venue: 'Court 1', result: FINAL },
    { daysAgo: -10, venue: 'Court 1' },
  ],
);
await createLeagueWithGames(
  { season: 'spring', sport: 'soccer', gameMinutes: 90 },
  [ana, ben],
  [eli],
  [{ daysAgo: 9, venue: '=1+1', result: FINAL }],
);
await createLeagueWithGames(
  { season: 'Winter', sport: 'basketball' },
  [ana, ben],
  [cy],
  [
    { daysAgo: 100, venue: 'Court 1', result: FINAL },
    { daysAgo: 99, venue: 'Court 1', result: { status: 'forfeit', forfeitedBy: 'away' } },
    { daysAgo: 98, venue: 'Court 1', result: { status: 'cancelled' } },
  ],
);
await campus.league({ season: 'Summer', status: 'draft' });

const loadReport = (query = '') => campus.admin.get(`/reports?${query}`);
const getCounts = row => [
  row.name,
  row.participantCount,
  row.participationCount,
  row.returningCount,
  row.teamCount,
  row.gameCount,
];

test('the totals count each person once across seasons and sports', async () => {
  assert.deepEqual((await loadReport()).totals, {
    participantCount: 5,
    participationCount: 10,
    returningCount: 2,
    returningRate: 0.4,
    teamCount: 6,
    gameCount: 4,
    forfeitCount: 1,
    forfeitRate: 0.25,
  });
});

test('seasons are chronological, ignore letter case and exclude drafts', async () => {
  assert.deepEqual((await loadReport()).seasons.map(getCounts), [
    ['Winter', 3, 5, 0, 2, 2],
    ['Spring', 4, 5, 2, 4, 2],
  ]);
});

test('a season filter narrows the sport table', async () => {
  assert.deepEqual((await loadReport('season=Spring')).sports.map(getCounts), [
    ['Soccer', 3, 3, 2, 2, 1],
    ['Basketball', 2, 2, 1, 2, 1],
  ]);
});

test('a sport filter narrows the season table', async () => {
  assert.deepEqual((await loadReport('sport=soccer')).seasons.map(getCounts), [['Spring', 3, 3, 2, 2, 1]]);
});

test('both filters narrow the totals', async () => {
  const { participantCount, forfeitRate } = (await loadReport('season=Winter&sport=basketball')).totals;
  assert.deepEqual([participantCount, forfeitRate], [3, 0.5]);
});

test('venue use counts hours for final games only', async () => {
  assert.deepEqual((await loadReport()).venues, [
    { name: 'Court 1', gameCount: 3, hours: 2, forfeitCount: 1, cancelledCount: 1 },
    { name: '=1+1', gameCount: 1, hours: 1.5, forfeitCount: 0, cancelledCount: 0 },
  ]);
});

test('the season CSV has the figures of the report, with rates as percentages', async () => {
  assert.deepEqual((await campus.admin.get('/reports/export?table=seasons')).trim().split('\r\n'), [
    'Season,Unique participants,Participations,Returning players,Returning (%),Teams,Games,Forfeits,Forfeit rate (%)',
    'Winter,3,5,0,0,2,2,1,50',
    'Spring,4,5,2,50,4,2,0,0',
  ]);
});

test('the venue CSV escapes a name that would run as a formula', async () => {
  const { data } = Papa.parse(await campus.admin.get('/reports/export?table=venues'));
  assert.equal(data[2][0], "'=1+1");
});

test('a school without games has zero totals and null rates', async () => {
  const { totals, seasons } = await (await server.campus()).admin.get('/reports');
  assert.deepEqual([totals.participantCount, totals.gameCount, totals.forfeitRate, seasons], [0, 0, null, []]);
});
