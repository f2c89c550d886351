import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcome } from '../../../../test/support/client.js';
import {
  TEAM_NAMES,
  createLeagueWithTeams,
  createUpload,
  readImportFixture,
} from '../../../../test/support/scheduling.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { createWorkbook } from '../../../../test/support/workbook.js';

const server = await serverForTests();

const EXPECTED_GAMES = [
  '2027-02-03T00:00:00.000Z | Net Gains | Air Ballers | Court 1',
  '2027-02-03T01:15:00.000Z | Café Crew | Brick Layers | Court 1',
  '2027-02-17T00:00:00.000Z | Air Ballers | Café Crew | ',
  '2027-02-17T00:00:00.000Z | Brick Layers | Net Gains | ',
];

const describeGames = games =>
  games.map(game => [game.startsAt, game.home.name, game.away.name, game.venue].join(' | ')).sort();
const createCsv = (...lines) => createUpload(['Date,Time,Home,Away,Venue,Home score,Away score', ...lines].join('\n'));

async function createFixture(teamNames = TEAM_NAMES) {
  const campus = await server.campus();
  const { admin } = campus;
  const league = await createLeagueWithTeams(campus, teamNames, { firstDate: '2027-02-01', lastDate: '2027-04-30' });
  return {
    campus,
    league,
    sendImport: (file, choices) => admin.send('POST', '/schedule/import', { leagueId: league.id, file, ...choices }),
    previewLines: async file => (await admin.post('/schedule/import/preview', { leagueId: league.id, file })).lines,
    listGames: async () => (await admin.get(`/games?leagueId=${league.id}`)).items,
  };
}

// For the tests that save nothing.
const readOnly = await createFixture();

for (const fileName of ['clean.csv', 'as-typed.csv', 'one-matchup-column.csv']) {
  test(`${fileName} imports the expected four games`, async () => {
    const { sendImport, listGames } = await createFixture();
    await sendImport(readImportFixture(fileName));
    assert.deepEqual(describeGames(await listGames()), EXPECTED_GAMES);
  });
}

test('a workbook with date and time cells imports as its CSV does', async () => {
  const { sendImport, listGames } = await createFixture();
  const createRow = (serial, hours, ...cells) => [
    { serial, format: 'date' },
    { serial: hours / 24, format: 'time' },
    ...cells,
  ];
  const workbook = createWorkbook([
    ['Date', 'Time', 'Home', 'Away', 'Venue'],
    createRow(46420, 19, 'Net Gains', 'Air Ballers', 'Court 1'),
    createRow(46420, 20.25, 'Café Crew', 'Brick Layers', 'Court 1'),
    createRow(46434, 19, 'Air Ballers', 'Café Crew'),
    createRow(46434, 19, 'Brick Layers', 'Net Gains'),
  ]);
  await sendImport(createUpload(workbook));
  assert.deepEqual(describeGames(await listGames()), EXPECTED_GAMES);
});

test('the preview lists a bye as skipped', async () => {
  const {
    line,
    outcome: lineOutcome,
    reason,
  } = (await readOnly.previewLines(readImportFixture('as-typed.csv'))).at(-1);
  assert.deepEqual([line, lineOutcome, reason], [9, 'skipped', 'bye']);
});

test('the preview names each problem by line', async () => {
  const lines = await readOnly.previewLines(readImportFixture('with-problems.csv'));
  assert.deepEqual(
    lines.flatMap(({ line, problems }) => problems.map(problem => `${line}: ${problem.message}`)),
    [
      '3: Clashes on Court 1 with line 2',
      '4: No team is named "Net Gians"',
      '5: No time',
      '6: There is no such date as "2/30/2027"',
      '7: Only one team has a score',
    ],
  );
});

test('the preview suggests the team that a name misspells', async () => {
  const lines = await readOnly.previewLines(readImportFixture('with-problems.csv'));
  assert.equal(lines.find(({ line }) => line === 4).problems[0].suggestion, 'Net Gains');
});

test('nothing is imported while any line has a problem', async () => {
  const response = readOnly.sendImport(readImportFixture('with-problems.csv'), { excludedLines: [3, 4, 6, 7] });
  assert.deepEqual(await outcome(response), [409, 'Nothing was imported. Line 5: No time']);
  assert.deepEqual(await readOnly.listGames(), []);
});

test('corrected lines are imported and excluded lines are not', async () => {
  const { sendImport } = await createFixture();
  const corrections = [
    { line: 3, venue: 'Court 2' },
    { line: 4, home: 'Net Gains' },
  ];
  const { body } = await sendImport(readImportFixture('with-problems.csv'), { corrections, excludedLines: [5, 6, 7] });
  assert.deepEqual(body, { gameCount: 3, resultCount: 1 });
});

test('an imported result counts in the standings', async () => {
  const { campus, league, sendImport } = await createFixture();
  await sendImport(createCsv('2027-02-16,19:00,Net Gains,Air Ballers,Court 1,21,18'));
  const [leader] = (await campus.admin.get(`/divisions/${league.divisionId}/standings`)).items;
  assert.deepEqual([leader.name, leader.points], ['Net Gains', 3]);
});

test("an imported result is in the game's score history", async () => {
  const { campus, sendImport, listGames } = await createFixture();
  await sendImport(createCsv('2027-02-16,19:00,Net Gains,Air Ballers,Court 1,21,18'));
  const [game] = await listGames();
  const { items } = await campus.admin.get(`/games/${game.id}/score-writes`);
  assert.deepEqual(
    items.map(({ change }) => [change.homeScore, change.awayScore]),
    [[21, 18]],
  );
});

test('a second import adds nothing, even after a game has moved', async () => {
  const { campus, sendImport, listGames } = await createFixture();
  await sendImport(readImportFixture('clean.csv'));
  const [game] = await listGames();
  await campus.admin.patch(`/games/${game.id}`, { startsAt: '2027-03-10T00:00:00Z' });
  assert.deepEqual((await sendImport(readImportFixture('as-typed.csv'))).body, { gameCount: 0, resultCount: 0 });
});

test('a score for a scheduled game goes to the right teams when the sides are reversed', async () => {
  const { sendImport, listGames } = await createFixture();
  await sendImport(createCsv('2027-02-16,19:00,Net Gains,Air Ballers,Court 1'));
  await sendImport(createCsv('2027-02-16,19:00,Air Ballers,Net Gains,Court 1,18,21'));
  const results = (await listGames()).map(game => [game.status, game.home.name, game.homeScore, game.awayScore]);
  assert.deepEqual(results, [['final', 'Net Gains', 21, 18]]);
});

test('a file cannot overwrite a stored result', async () => {
  const { sendImport } = await createFixture();
  await sendImport(createCsv('2027-02-16,19:00,Net Gains,Air Ballers,Court 1,21,18'));
  const { body } = await sendImport(createCsv('2027-02-16,19:00,Net Gains,Air Ballers,Court 1,2,18'));
  assert.match(body.message, /already has another result/);
});

test("the preview names a clash with another league's game", async () => {
  const { campus, previewLines } = await createFixture();
  await campus.matchup({ game: { startsAt: '2027-02-17T00:30:00Z' } });
  const [{ problems }] = await previewLines(createCsv('2027-02-16,19:00,Net Gains,Air Ballers,court 1'));
  assert.equal(problems[0].message, 'Clashes on Court 1 with a published game');
});

test('quotes and formulas in team names survive export and import', async () => {
  const teamNames = ['Net, "Gains"', '=1+1'];
  const [source, target] = [await createFixture(teamNames), await createFixture(teamNames)];
  await source.campus.game(...source.league.teams, { startsAt: '2027-02-17T00:00:00Z' });
  const csv = await source.campus.admin.get(`/leagues/${source.league.id}/schedule.csv`);
  assert.match(csv, /'=1\+1/);

  await target.sendImport(createUpload(csv));
  assert.deepEqual(describeGames(await target.listGames()), describeGames(await source.listGames()));
});

test('a forfeit survives export and import', async () => {
  const [source, target] = [await createFixture(TEAM_NAMES.slice(0, 2)), await createFixture(TEAM_NAMES.slice(0, 2))];
  const game = await source.campus.game(...source.league.teams, { startsAt: '2027-02-16T15:00:00Z' });
  await source.campus.admin.patch(`/games/${game.id}`, { status: 'forfeit', forfeitedBy: 'away' });

  await target.sendImport(createUpload(await source.campus.admin.get(`/leagues/${source.league.id}/schedule.csv`)));
  assert.deepEqual(
    (await target.listGames()).map(({ forfeitedBy }) => forfeitedBy),
    ['away'],
  );
});

const REJECTED_FILES = {
  'an empty file': [() => '\n,,\n', 400, /is empty/],
  'text that is not UTF-8': [() => Buffer.from('Date,Home\n2/2,Café', 'latin1'), 400, /CSV UTF-8/],
  'an unclosed quote': [() => 'Date,Home\n2/2,"Net Gains\n2/3,Air Ballers', 400, /Line 2/],
  'a truncated workbook': [() => createWorkbook([['Date']]).slice(0, 200), 400, /could not be read/],
  'a file over the size limit': [() => 'x'.repeat(2 * 2 ** 20 + 1), 413, /2 MB/],
  'a file with too many games': [() => 'a,b\n'.repeat(2002), 413, /2,000 games/],
  'a workbook that unpacks beyond the limit': [() => createWorkbook([['x'.repeat(21 * 2 ** 20)]]), 413, /20 MB/],
  'a workbook with a value in a far-off row': [() => createWorkbook([['x']], 1_000_000), 413, /10,000 rows/],
};

for (const [description, [createContent, expectedStatus, expectedMessage]] of Object.entries(REJECTED_FILES)) {
  test(`${description} is rejected with its cause`, async () => {
    const { status, body } = await readOnly.sendImport(createUpload(createContent()));
    assert.equal(status, expectedStatus);
    assert.match(body.message, expectedMessage);
  });
}
