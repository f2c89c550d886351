import { cpSync, appendFileSync, readFileSync, readdirSync } from 'node:fs';
import { findBundledDevFiles } from '../support/devMarkers.js';
import { signIn } from '../support/pageChecks.js';
import { startTestServer } from '../support/testServer.js';
import { WEB_ROOT } from '../support/webBuild.js';
import { expect, field, press, review, see, test, text } from './journey.js';

const OFFLINE_BANNER = 'Offline – showing saved data';
const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' };
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

const waitForServiceWorker = page =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

/** Returns every value that the app has stored in IndexedDB, as one string. */
const readStoredData = page =>
  page.evaluate(async () => {
    const awaitResult = request => new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitResult(indexedDB.open('pinnie'));
    const [storeName] = database.objectStoreNames;
    const values = await awaitResult(database.transaction(storeName).objectStore(storeName).getAll());
    database.close();
    return values.join();
  });

async function openSecondTab(page, path) {
  const secondTab = await page.context().newPage();
  await secondTab.goto(path);
  await expect(secondTab.getByRole('heading', { level: 1 })).toBeVisible();
  return secondTab;
}

async function createTeamOffline(page) {
  await field(page, 'Team name').fill('Net Gains');
  await page.context().route('**/api/**', route => route.abort());
  await press(page, 'Create team');
  await see(page, '1 waiting');
}

test('the production web build includes no stand-in or test login', () => {
  const scriptPaths = readdirSync(WEB_ROOT, { recursive: true }).filter(path => path.endsWith('.js'));
  const bundleSource = scriptPaths.map(path => readFileSync(`${WEB_ROOT}/${path}`, 'utf8')).join('\n');
  expect(bundleSource).toContain(OFFLINE_BANNER);
  expect(findBundledDevFiles(bundleSource)).toEqual([]);
});

test('the web app starts offline and shows a game that was never opened', async ({ campus, open }) => {
  const { home, game } = await campus.matchup();
  const page = await open(home.captain, '/settings', undefined, WITH_SERVICE_WORKER);
  await waitForServiceWorker(page);
  await expect.poll(() => readStoredData(page)).toContain(`/games/${game.id}`);

  await page.context().setOffline(true);
  await page.goto(`/games/${game.id}`);

  await see(page, OFFLINE_BANNER);
  await see(page, 'Brick Layers');
  await review(page, 'offline-game');
});

test('the web app offers a reload when a new version is deployed', async ({ open }, testInfo) => {
  const webRoot = testInfo.outputPath('web');
  cpSync(WEB_ROOT, webRoot, { recursive: true, filter: path => !/sw\.js\.(br|gz)$/.test(path) });
  const deployedServer = await startTestServer({ webRoot });
  try {
    const page = await open(null, deployedServer.origin, undefined, WITH_SERVICE_WORKER);
    await waitForServiceWorker(page);
    appendFileSync(`${webRoot}/sw.js`, '\n// A later version');
    await page.reload();
    await see(page, 'A new version of Pinnie is ready');
    await Promise.all([page.waitForEvent('load'), press(page, 'Reload')]);
  } finally {
    await deployedServer.stop();
  }
});

test('a write queued with two tabs open is sent once', async ({ campus, open }) => {
  const league = await campus.league();
  const page = await open(await campus.student(), `/leagues/${league.id}/new-team`);
  const secondTab = await openSecondTab(page, '/outbox');
  await createTeamOffline(page);
  await see(secondTab, 'Net Gains');
  await review(secondTab, 'outbox');

  const sentUrls = [];
  page.context().on('response', response => response.request().method() === 'POST' && sentUrls.push(response.url()));
  await page.context().unrouteAll();

  await see(secondTab, 'Everything has been sent');
  await expect(text(page, OFFLINE_BANNER)).toBeHidden();
  expect(sentUrls).toEqual([`${campus.admin.origin}/api/teams`]);
});

test('two tabs whose token expires together both stay signed in', async ({ server, campus, open }) => {
  const page = await open(await campus.student(), '/leagues');
  const secondTab = await openSecondTab(page, '/leagues');
  server.clock.advance(ACCESS_TOKEN_LIFETIME_MS);
  const league = await campus.league();

  await Promise.all([page.reload(), secondTab.reload()]);

  await see(page, league.name);
  await see(secondTab, league.name);
});

test('signing out warns about a queued write', async ({ campus, open }) => {
  const league = await campus.league();
  const page = await open(await campus.student(), `/leagues/${league.id}/new-team`);
  const settingsTab = await openSecondTab(page, '/settings');
  await createTeamOffline(page);
  await press(settingsTab, 'Sign out');
  await see(settingsTab, '1 change has not been sent');
});

test('signing out clears the saved data', async ({ campus, open }) => {
  const { home } = await campus.matchup();
  const page = await open(home.captain, '/settings');
  await expect.poll(() => readStoredData(page)).toContain('Net Gains');
  await press(page, 'Sign out');
  await expect.poll(() => readStoredData(page)).not.toContain('Net Gains');
});

test('a tab follows a sign-in as another account in a second tab', async ({ campus, open }) => {
  const page = await open(await campus.student({ displayName: 'Maya Okafor' }), '/settings');
  const secondTab = await openSecondTab(page, '/settings');
  await press(secondTab, 'Sign out');
  await expect(field(page, 'Password')).toBeVisible();
  await signIn(secondTab, await campus.student({ displayName: 'Theo Lindqvist' }));
  await see(page, 'Theo');
});
