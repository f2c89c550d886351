import { afterEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { config, launchApp } from './phoneApp';

const listReads = (runtime, status) =>
  Object.values(runtime.store.getState().reads.queries)
    .filter(read => read.status === status)
    .map(read => read.originalArgs.address);

/** Ignores covered screens, which keep their skeletons because their reads are paused. */
function hasSkeleton(node) {
  if (typeof node === 'string') return false;
  if (Array.isArray(node)) return node.some(hasSkeleton);
  return node.props.testID === 'skeleton' || (!node.props['aria-hidden'] && hasSkeleton(node.children ?? []));
}

/** Lists strings outside a `<Text>`, which a browser displays but a phone rejects. */
function listBareStrings(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listBareStrings);
  return node.type === 'Text' ? [] : listBareStrings(node.children ?? []);
}

/** Lists controls inside an accessible view, which VoiceOver cannot focus. */
function listUnreachableControls(node, isInAccessibleView = false) {
  if (typeof node === 'string') return [];
  if (Array.isArray(node)) return node.flatMap(child => listUnreachableControls(child, isInAccessibleView));
  const { accessible, accessibilityLabel, href, onClick } = node.props;
  const isControl = node.type === 'TextInput' || (accessible && onClick);
  if (isControl && isInAccessibleView) return [accessibilityLabel ?? href ?? node.type];
  return listUnreachableControls(node.children ?? [], isInAccessibleView || accessible);
}

afterEach(() => console.error.mockRestore());

test.each(config.demoScreens)('$pattern renders the demo campus with native components', async ({ path, email }) => {
  const logError = jest.spyOn(console, 'error');
  const runtime = await launchApp(config.realOrigin, path, { email, password: DEMO_PASSWORD });
  await waitFor(() => {
    expect(listReads(runtime, 'pending')).toEqual([]);
    expect(hasSkeleton(screen.toJSON())).toBe(false);
  });
  const tree = screen.toJSON();

  expect(listReads(runtime, 'rejected')).toEqual([]);
  expect(listBareStrings(tree)).toEqual([]);
  expect(listUnreachableControls(tree)).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
});
