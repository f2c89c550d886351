import { setMaxListeners } from 'node:events';
import { afterAll, afterEach } from '@jest/globals';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../mobile/App';
import { updatePrompts } from '../../mobile/src/components/prompts';
import { createRuntime } from '../../mobile/src/runtime';
import { credentials } from '../../mobile/src/services/credentials';
import { createPushService } from '../../mobile/src/services/pushService';
import { storage } from '../../mobile/src/services/storage';
import { campusOf, enter } from '../support/campus';

export const config = JSON.parse(process.env.APP_TEST_CONFIG);

configure({ asyncUtilTimeout: 60_000 });
// Every request in flight listens to one AbortSignal, and Node warns above 10 listeners.
setMaxListeners(100);

let runtime = null;

export const connectToCampus = async origin => campusOf(await enter(origin, 'login', config.adminCredentials));

/** Stops the app as the operating system would: storage and the keychain are kept. */
export function killApp() {
  screen.unmount();
  runtime.stop();
  runtime = null;
  updatePrompts({ toast: null, question: null });
}

async function mountApp(path) {
  Linking.getInitialURL.mockResolvedValue(`pinnie:/${path}`);
  render(<App runtime={runtime} />);
  await screen.findAllByRole('heading');
}

/** Launches the app from a deep link to `path`. With `user`, the keychain already holds that user's session. */
export async function launchApp(serverUrl, path, user) {
  if (user) await credentials.write((await enter(serverUrl, 'login', user)).session);
  // Responses and socket events arrive at any time, so updates cannot be confined to act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  runtime = createRuntime({ serverUrl, createPushService });
  await runtime.ready;
  await mountApp(path);
  return runtime;
}

/** Mounts the app again on the same runtime, from a deep link to `path`. */
export async function recreateActivity(path) {
  screen.unmount();
  await mountApp(path);
}

/** Presses the last button called `name`. It does not await the handler, which may be waiting for an answer. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons.at(-1));
}

export const fillField = async (label, value) => fireEvent.changeText(await screen.findByLabelText(label), value);

afterEach(async () => {
  if (runtime) killApp();
  await Promise.all([credentials.clear(), storage.clear()]);
  // The store notifies its subscribers on the next frame, which must run before Jest's teardown.
  await new Promise(requestAnimationFrame);
});

// One round trip lets the last socket finish its closing handshake before the worker exits.
afterAll(async () => (await fetch(`${config.realOrigin}/api/health`)).text());
