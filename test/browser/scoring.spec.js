import { addMinutes, atLocal, dayOf } from '@pinnie/rules/time';
import { appointScorekeeper } from '../support/staff.js';
import { DESKTOP, PHONE, expect, field, link, press, review, see, test } from './journey.js';

const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' };

/** Creates a school where it is now about noon, so that "today" cannot change during a test. */
function createCampusAtNoon(server) {
  const hoursWestOfUtc = new Date().getUTCHours() - 12;
  return server.campus({ timezone: `Etc/GMT${hoursWestOfUtc < 0 ? '' : '+'}${hoursWestOfUtc}` });
}

/** Creates `gameCount` games today, an hour apart, between the same two teams. */
async function createTodaysGames(campus, gameCount, teamFields) {
  const { timezone } = campus.school;
  const startsAt = atLocal(dayOf(Date.now(), timezone), '13:00', timezone);
  const { home, away, game } = await campus.matchup({ ...teamFields, game: { startsAt } });
  const games = [game];
  while (games.length < gameCount) {
    games.push(await campus.game(home, away, { startsAt: addMinutes(startsAt, 60 * games.length) }));
  }
  return { home, away, games };
}

/** Returns the JSON text that redux-persist has written to IndexedDB for the slice `sliceName`. */
function readPersistedSlice(page, sliceName) {
  return page.evaluate(async key => {
    const awaitResult = request => new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitResult(indexedDB.open('pinnie'));
    const [storeName] = database.objectStoreNames;
    return (await awaitResult(database.transaction(storeName).objectStore(storeName).get(key))) ?? '';
  }, `persist:${sliceName}`);
}

async function goOfflineOnceCached(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => readPersistedSlice(page, 'saved')).toContain('/scoresheet');
  await page.context().setOffline(true);
  await see(page, 'Offline – showing saved data');
}

async function typeResult(page, homeText, awayText) {
  await page.keyboard.type(`${homeText}\n${awayText}\n`);
}

async function typeResultInRow(page, rowIndex, homeScore, awayScore) {
  await field(page, 'Score for Net Gains').nth(rowIndex).focus();
  await typeResult(page, homeScore, awayScore);
}

const selectRadio = (scope, name) => scope.getByRole('radio', { name }).first().click();
const pollGame = (campus, game) => expect.poll(() => campus.admin.get(`/games/${game.id}/scoresheet`));

test('a game is scored from check-in to final on a phone with the network cut', async ({ server, open }) => {
  const campus = await createCampusAtNoon(server);
  const { home, away, games } = await createTodaysGames(campus, 1, { size: 2 });
  const newcomer = await campus.student();
  const page = await open(campus.admin, '/admin/scores', PHONE, WITH_SERVICE_WORKER);
  await see(page, 'Net Gains');
  await goOfflineOnceCached(page);

  await press(page, 'Score and stats: Net Gains vs Brick Layers');
  await page.getByRole('checkbox', { name: home.captain.displayName }).click();
  await press(page, 'Add a player');
  await field(page, 'Player email').fill(newcomer.email);
  await press(page, 'Add and check in');
  await see(page, '2 waiting');
  await review(page, 'score-check-in');

  await press(page, 'Start scoring');
  await selectRadio(page, home.captain.displayName);
  for (const key of ['+3', '+2', 'Assist']) await press(page, key);
  await selectRadio(page, 'Brick Layers');
  for (const key of ['+2', '+1']) await press(page, key);
  await see(page, '5–3');
  await page.reload();
  await press(page, 'Undo');
  await see(page, '5–2');
  await review(page, 'score-keypad');

  await page.getByRole('tab', { name: 'Sportsmanship' }).click();
  await selectRadio(page, '4 of 5');
  await press(page, 'Mark final');
  await press(page.getByRole('dialog'), 'Mark final');
  await see(page, 'Correct score');
  await page.context().setOffline(false);

  await pollGame(campus, games[0]).toMatchObject({ status: 'final', homeScore: 5, awayScore: 2, homeRating: 4 });
  const { boxScore } = await campus.admin.get(`/games/${games[0].id}`);
  expect(Object.fromEntries(boxScore.map(line => [line.userId, line.values]))).toEqual({
    [home.captain.id]: { points: 5, threes: 1, assists: 1 },
    [newcomer.id]: null,
    [away.players[0].id]: null,
    [away.players[1].id]: null,
  });
});

test('three scores entered offline survive a reload and are applied once, in order', async ({ server, open }) => {
  const campus = await createCampusAtNoon(server);
  const { games } = await createTodaysGames(campus, 3);
  const page = await open(campus.admin, '/admin/scores', PHONE, WITH_SERVICE_WORKER);
  await see(page, 'Net Gains');
  await goOfflineOnceCached(page);

  const entryOrder = [2, 0, 1];
  for (const rowIndex of entryOrder) await typeResultInRow(page, rowIndex, 20 + rowIndex, 10);
  await see(page, '3 waiting');
  await page.reload();
  await see(page, '3 waiting');
  await review(page, 'scores-offline');
  await page.context().setOffline(false);

  await pollGame(campus, games[1]).toMatchObject({ status: 'final' });
  const writes = await server.db
    .selectFrom('scoreWrites')
    .select(['gameId', 'change'])
    .where('schoolId', '=', campus.school.id)
    .orderBy('position')
    .execute();
  expect(writes).toMatchObject(
    entryOrder.map(index => ({ gameId: games[index].id, change: { homeScore: 20 + index } })),
  );
});

test('the keypad continues from an accepted score when reads fail across a reload', async ({ campus, open }) => {
  const { game } = await campus.matchup();
  const page = await open(campus.admin, `/admin/games/${game.id}/score?tab=scoring`);
  await see(page, '0–0');
  await page.route('**/scoresheet', route => route.abort());
  await press(page, '+2');
  await expect.poll(() => readPersistedSlice(page, 'scoring')).toContain('in_progress');

  await page.reload();
  await press(page, '+3');
  await pollGame(campus, game).toMatchObject({ homeScore: 5 });
});

test('ten results are entered with no mouse', async ({ server, open }) => {
  const campus = await createCampusAtNoon(server);
  const { home } = await createTodaysGames(campus, 10);
  const page = await open(campus.admin, '/admin/scores', DESKTOP);
  await expect(field(page, 'Score for Net Gains').first()).toBeFocused();

  const finals = Array.from({ length: 9 }, (_, index) => ({ status: 'final', homeScore: 40 + index, awayScore: 44 }));
  for (const { homeScore, awayScore } of finals) await typeResult(page, homeScore, awayScore);
  await typeResult(page, '', 'f');

  const listGames = async () => (await campus.admin.get(`/games?teamId=${home.id}`)).items;
  await expect.poll(listGames).toMatchObject([...finals, { status: 'forfeit', forfeitedBy: 'away' }]);
  await see(page, '10 of 10 in');
  await review(page, 'scores-grid');
});

test('an offline score that loses a conflict is shown, and can be restored', async ({ server, open }) => {
  const campus = await createCampusAtNoon(server);
  const { games } = await createTodaysGames(campus, 1);
  const page = await open(campus.admin, '/admin/scores');
  await see(page, 'Net Gains');
  await page.context().setOffline(true);
  await typeResultInRow(page, 0, 19, 18);
  await see(page, '1 waiting');
  await page.clock.setSystemTime(addMinutes(Date.now(), 5));
  await campus.final(games[0], 21, 18);
  await page.context().setOffline(false);

  await see(page, '21–18 stands. 19–18 is kept in the history.');
  await link(page, 'See the history').click();
  await see(page, 'Overruled');
  await review(page, 'score-history');
  await press(page, 'Restore 19–18 · Final');
  await press(page, 'Save correction');
  await pollGame(campus, games[0]).toMatchObject({ homeScore: 19 });
});

test('a result for a cancelled game stays on the device and is sent again after Reopen', async ({ server, open }) => {
  const campus = await createCampusAtNoon(server);
  const { games } = await createTodaysGames(campus, 1);
  const page = await open(campus.admin, '/admin/scores');
  await see(page, 'Net Gains');
  await page.context().setOffline(true);
  await typeResultInRow(page, 0, 21, 18);
  await campus.admin.patch(`/games/${games[0].id}`, { status: 'cancelled' });
  await page.context().setOffline(false);
  await see(page, 'This game was called off');

  await page.goto(`/games/${games[0].id}`);
  await press(page, 'Reopen');
  await press(page, 'Reopen game');
  await see(page, 'Game reopened');
  await link(page, '1 change was not sent').click();
  await press(page, 'Send again');
  await pollGame(campus, games[0]).toMatchObject({ status: 'final', homeScore: 21 });
});

test('typed stats that do not add up show a warning and still save', async ({ campus, open }) => {
  const { home, game } = await campus.matchup({ size: 3 });
  const page = await open(campus.admin, `/admin/games/${game.id}/score?tab=scoring`);
  await press(page, 'Type score and stats for Net Gains');
  await field(page, 'Team score').fill('21');
  await field(page, `${home.captain.displayName}, Points`).fill('19');
  await see(page, 'Net Gains: player points add up to 19, not 21');
  await review(page, 'score-typed-stats');
  await press(page, 'Save');

  await expect
    .poll(() => campus.admin.get(`/games/${game.id}`))
    .toMatchObject({ homeScore: 21, boxScore: [{ userId: home.captain.id, values: { points: 19 } }] });
});

test("the day's scoresheets print one to a page, with rosters", async ({ server, open }) => {
  const campus = await createCampusAtNoon(server);
  const { home } = await createTodaysGames(campus, 2);
  const page = await open(campus.admin, '/admin/scores', DESKTOP);
  await press(page, 'Print scoresheets');
  const printedPages = page.frameLocator('#printout').locator('section');
  await expect(printedPages).toContainText([home.captain.displayName, home.captain.displayName]);
});

test('a scorekeeper is refused outside their leagues', async ({ server, campus, open }) => {
  const assigned = await campus.matchup();
  const unassigned = await campus.matchup();
  const scorekeeper = await appointScorekeeper(server, campus, await campus.student(), assigned.league);
  const page = await open(scorekeeper, `/admin/games/${assigned.game.id}/score`);
  await see(page, 'Start scoring');

  await page.goto(`/admin/games/${unassigned.game.id}/score`);
  await see(page, 'You can only keep score in your assigned leagues');
});
