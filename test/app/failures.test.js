import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { storage } from '../../mobile/src/services/storage';
import { unique } from '../support/campus';
import { config, connectToCampus, fillField, killApp, launchApp, pressButton } from './phoneApp';

const OFFLINE_BANNER = 'Offline – showing saved data';
const NETWORK_DOWN = { drop: 'request' };

let campus;
let league;
let student;

const injectFailures = (...failures) => campus.admin.put('/stand-in/failures', failures);

async function countRequests(routeKey) {
  const requestLog = await campus.admin.get('/stand-in/requests');
  return requestLog.filter(loggedKey => loggedKey === routeKey).length;
}

const countTeams = async () => (await campus.admin.get(`/leagues/${league.id}`)).divisions[0].teamCount;

const openLeagueBrowser = () => launchApp(config.memoryOrigin, '/leagues', student);

async function submitTeamForm(...failures) {
  await launchApp(config.memoryOrigin, `/leagues/${league.id}/new-team`, student);
  await fillField('Team name', 'Net Gains');
  await injectFailures(...failures);
  await pressButton('Create team');
}

const waitForFormToClose = () => waitFor(() => expect(screen.queryAllByLabelText('Team name').length).toBe(0));

async function queueTeamOffline() {
  await submitTeamForm(NETWORK_DOWN);
  await waitForFormToClose();
  await screen.findByText('1 waiting');
}

beforeAll(async () => {
  campus = await connectToCampus(config.memoryOrigin);
});

beforeEach(async () => {
  await injectFailures();
  league = await campus.league({ name: `Co-Rec ${unique()}` });
  student = await campus.student();
});

test('a slow call shows a spinner after 1 s, then its data', async () => {
  await injectFailures({ route: 'GET /leagues', delayMs: 5000 });
  const launchedAt = Date.now();
  await openLeagueBrowser();
  await screen.findByRole('progressbar');
  expect(Date.now() - launchedAt).toBeGreaterThanOrEqual(1000);
  expect(await screen.findByText(league.name)).toBeOnTheScreen();
});

test('a call that would take 17 s times out, with Retry', async () => {
  await injectFailures({ route: 'GET /leagues', delayMs: 17_000 }, { route: 'GET /health', ...NETWORK_DOWN });
  await openLeagueBrowser();
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('an unreachable server shows saved data under the banner, also after the app is killed', async () => {
  await openLeagueBrowser();
  await waitFor(async () => expect(await storage.getItem('persist:saved')).toContain(league.name));
  await injectFailures(NETWORK_DOWN);
  killApp();
  await launchApp(config.memoryOrigin, '/leagues');
  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText(league.name)).toBeOnTheScreen();
});

test('a 500 shows its message, and Retry loads the data', async () => {
  await injectFailures({ route: 'GET /leagues', status: 500, message: 'Something broke' });
  await openLeagueBrowser();
  await screen.findByText('Something broke');
  await injectFailures();
  await pressButton('Retry');
  expect(await screen.findByText(league.name)).toBeOnTheScreen();
});

test('one 401 refreshes the session and repeats the call', async () => {
  await injectFailures({ route: 'GET /leagues', status: 401, count: 1 });
  await openLeagueBrowser();
  await screen.findByText(league.name);
  expect(await countRequests('POST /auth/refresh')).toBe(1);
});

test('a 401 after one refresh signs out', async () => {
  await submitTeamForm({ route: 'POST /teams', status: 401 });
  await screen.findByLabelText('Password');
  expect(await countRequests('POST /auth/refresh')).toBe(1);
});

test('a refresh that cannot reach the server does not sign out', async () => {
  await submitTeamForm({ route: 'POST /teams', status: 401 }, NETWORK_DOWN);
  await waitForFormToClose();
  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Password')).toBeNull();
});

test.each([
  [403, 'You cannot do that'],
  [409, 'Registration is closed'],
])("a %i shows the server's message and keeps what was typed", async (status, message) => {
  await submitTeamForm({ route: 'POST /teams', status, message });
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Net Gains')).toBeOnTheScreen();
});

test('a write whose response was lost takes effect once', async () => {
  await submitTeamForm({ route: 'POST /teams', drop: 'response', count: 1 });
  await waitFor(async () => expect(await countRequests('POST /teams')).toBe(2));
  expect(await countTeams()).toBe(1);
});

test('a queued write survives the app being killed', async () => {
  await queueTeamOffline();
  killApp();
  await injectFailures();
  await launchApp(config.memoryOrigin, '/leagues');
  await waitFor(async () => expect(await countTeams()).toBe(1));
});

test('a queued write survives an expired session', async () => {
  await queueTeamOffline();
  await injectFailures({ route: 'POST /teams', status: 401 }, { route: 'POST /auth/refresh', status: 401 });
  await fillField('Email', student.email);
  await fillField('Password', student.password);
  await injectFailures();
  await pressButton('Sign in');
  await waitFor(async () => expect(await countTeams()).toBe(1));
});

test("one account's queued write is not sent as another account", async () => {
  await queueTeamOffline();
  killApp();
  await injectFailures();
  await launchApp(config.memoryOrigin, '/outbox', await campus.student());
  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  expect(await countRequests('POST /teams')).toBe(0);
});

test("a queued write that is refused on reconnect shows the server's message", async () => {
  await queueTeamOffline();
  await injectFailures({ route: 'POST /teams', status: 409, message: 'Registration is closed' });
  expect(await screen.findByText('1 change was not sent')).toBeOnTheScreen();
  expect(screen.getAllByText('Registration is closed')[0]).toBeOnTheScreen();
});

test('a queued write can be discarded', async () => {
  await queueTeamOffline();
  fireEvent.press(screen.getByText('1 waiting'));
  await pressButton('Discard');
  await screen.findByText('Discard this change?');
  await pressButton('Discard');
  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});
