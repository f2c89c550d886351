import { beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, Linking, Modal } from 'react-native';
import notifier, { EventType } from 'react-native-notify-kit';
import { toast } from '../../mobile/src/components/prompts';
import { unique } from '../support/campus';
import { config, connectToCampus, fillField, launchApp, pressButton, recreateActivity } from './phoneApp';

const EMPTY_OUTBOX = 'Everything has been sent';

let campus;
let student;

function emitEvent(nativeModule, eventName, payload) {
  for (const [name, listener] of nativeModule.addEventListener.mock.calls) if (name === eventName) listener(payload);
}

function pressNotification(link) {
  const [handleEvent] = notifier.onForegroundEvent.mock.lastCall;
  return handleEvent({ type: EventType.PRESS, detail: { notification: { id: unique(), data: { link } } } });
}

async function openNameSheet() {
  await launchApp(config.realOrigin, '/settings', student);
  fireEvent.press(await screen.findByText(student.displayName));
  await fillField('Full name', 'Sam Rivera');
}

beforeEach(async () => {
  campus ??= await connectToCampus(config.realOrigin);
  student = await campus.student();
});

test('returning to the foreground refetches what changed while the socket was closed', async () => {
  const runtime = await launchApp(config.realOrigin, '/settings', student);
  runtime.live.close();
  await student.patch('/me', { displayName: 'Sam Rivera' });
  emitEvent(AppState, 'change', 'active');
  expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
});

test('pressing a notification opens its link', async () => {
  await launchApp(config.realOrigin, '/play', student);
  await pressNotification('/outbox');
  expect(await screen.findByText(EMPTY_OUTBOX)).toBeOnTheScreen();
});

test('a notification pressed before the tabs exist opens once they do', async () => {
  const runtime = await launchApp(config.realOrigin, '/');
  await pressNotification('/outbox');
  await runtime.session.enter('/auth/login', { email: student.email, password: student.password });
  expect(await screen.findByText(EMPTY_OUTBOX)).toBeOnTheScreen();
});

test('a link opens after Android has destroyed the activity and kept the runtime', async () => {
  await launchApp(config.realOrigin, '/play', student);
  await recreateActivity('/outbox');
  expect(await screen.findByText(EMPTY_OUTBOX)).toBeOnTheScreen();
});

test('a single sign-on response that this device did not request is rejected', async () => {
  await launchApp(config.realOrigin, '/');
  emitEvent(Linking, 'url', { url: 'pinnie://sso/finish?code=a&state=b&iss=https%3A%2F%2Fsso.example.edu' });
  expect(await screen.findByText(/was not started on this device/)).toBeOnTheScreen();
});

test("on iOS, a sheet's discard question opens in the sheet's own modal", async () => {
  await openNameSheet();
  await pressButton('Close');
  await screen.findByRole('button', { name: 'Keep editing' });
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("a snackbar raised while a sheet is open appears in the sheet's modal", async () => {
  await openNameSheet();
  toast('Game cancelled');
  await waitFor(() => expect(within(screen.UNSAFE_getByType(Modal)).getByText('Game cancelled')).toBeOnTheScreen());
});
