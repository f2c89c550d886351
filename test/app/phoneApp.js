import { afterEach } from '@jest/globals';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../mobile/App';
import { createRuntime } from '../../mobile/src/runtime';
import { credentials } from '../../mobile/src/services/credentials';
import { createPushService } from '../../mobile/src/services/pushService';
import { storage } from '../../mobile/src/services/storage';
import { campusOf, enter } from '../support/campus';

export const config = JSON.parse(process.env.APP_TEST_CONFIG);

configure({ asyncUtilTimeout: 60_000 });

let runtime = null;

export const connectToCampus = async origin => campusOf(await enter(origin, 'login', config.adminCredentials));

/** Stops the app as the operating system would: storage and the keychain are kept. */
export function killApp() {
  screen.unmount();
  runtime.stop();
  runtime = null;
}

/** Launches the app from a deep link to `path`. With `user`, the keychain already holds that user's session. */
export async function launchApp(serverUrl, path, user) {
  if (user) await credentials.write((await enter(serverUrl, 'login', user)).session);
  Linking.getInitialURL.mockResolvedValue(`pinnie:/${path}`);
  // Responses and socket events arrive at any time, so updates cannot be confined to act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  runtime = createRuntime({ serverUrl, createPushService });
  await runtime.ready;
  render(<App runtime={runtime} />);
  await waitFor(() => screen.getAllByRole('heading'));
  return runtime;
}

export const pressButton = async name => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

export const fillField = async (label, value) => fireEvent.changeText(await screen.findByLabelText(label), value);

afterEach(async () => {
  if (runtime) killApp();
  await Promise.all([credentials.clear(), storage.clear()]);
});
