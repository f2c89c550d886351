import { afterEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { config, launchApp } from './phoneApp';

const listReads = runtime => Object.values(runtime.store.getState().reads.queries);

/** Lists strings outside a `<Text>`, which a browser displays but a phone rejects. */
function listBareStrings(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listBareStrings);
  return node.type === 'Text' ? [] : listBareStrings(node.children ?? []);
}

afterEach(() => console.error.mockRestore());

test.each(config.demoScreens)('$pattern renders the demo campus with native components', async ({ path, email }) => {
  const logError = jest.spyOn(console, 'error');
  const runtime = await launchApp(config.realOrigin, path, { email, password: DEMO_PASSWORD });
  await waitFor(() => expect(listReads(runtime).filter(read => read.status === 'pending')).toEqual([]));

  expect(listReads(runtime).filter(read => read.status === 'rejected')).toEqual([]);
  expect(listBareStrings(screen.toJSON())).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
});
