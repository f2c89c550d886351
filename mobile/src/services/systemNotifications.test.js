import { beforeEach, expect, jest, test } from '@jest/globals';
import { Linking, Platform } from 'react-native';
import notifier, { AuthorizationStatus } from 'react-native-notify-kit';
import { storage } from './storage';
import { systemNotifications } from './systemNotifications';

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  notifier.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
  await storage.clear();
});

test('Android 13 can prompt before the first request, although it reports DENIED', async () => {
  expect(await systemNotifications.permissionState()).toBe('prompt');
});

test('refusing the dialog does not open the system settings', async () => {
  expect(await systemNotifications.requestPermission()).toBe('denied');
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

test('a request after a refusal opens the system settings', async () => {
  await systemNotifications.requestPermission();
  await systemNotifications.requestPermission();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
