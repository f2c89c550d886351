import escape from 'lodash/escape';
import { Linking, Platform } from 'react-native';
import notifier, { AndroidImportance, AndroidStyle, AuthorizationStatus } from 'react-native-notify-kit';
import { storage } from './storage';

const WAS_REQUESTED_KEY = 'notifications.wasRequested';
const ANDROID_13_API_LEVEL = 33;

// Android reads a notification's text as HTML.
const asPlainText = text => (Platform.OS === 'android' ? escape(text) : text);

async function getPermissionState() {
  const { authorizationStatus } = await notifier.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'prompt';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android 13 and later also report DENIED before the first request.
  const isAmbiguous = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
  return isAmbiguous && !(await storage.getItem(WAS_REQUESTED_KEY)) ? 'prompt' : 'denied';
}

export const systemNotifications = {
  permissionState: getPermissionState,

  /** Shows the system's dialog, or after an earlier refusal opens the system settings, which alone can grant it. */
  async requestPermission() {
    if ((await getPermissionState()) === 'denied') {
      await Linking.openSettings();
    } else {
      await notifier.requestPermission();
      await storage.setItem(WAS_REQUESTED_KEY, 'true');
    }
    return getPermissionState();
  },

  async show({ id, title, body, link }) {
    const channelId = await notifier.createChannel({
      id: 'notices',
      name: 'Pinnie',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    // Without this style, Android truncates the body to one line. It rejects an empty text.
    const expandable = body && { style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) } };
    await notifier.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: { link: link ?? '/inbox' },
      android: { channelId, smallIcon: 'ic_pinnie', pressAction: { id: 'default' }, ...expandable },
      ios: { sound: 'default' },
    });
  },
};
