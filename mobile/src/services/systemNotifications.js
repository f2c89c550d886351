import escape from 'lodash/escape';
import { Linking, Platform } from 'react-native';
import notifier, { AndroidImportance, AuthorizationStatus, EventType } from 'react-native-notify-kit';

const STATES = { [AuthorizationStatus.NOT_DETERMINED]: 'prompt', [AuthorizationStatus.DENIED]: 'denied' };
const stateOf = ({ authorizationStatus }) => STATES[authorizationStatus] ?? 'granted';

// Android reads a notification's text as HTML.
const asPlainText = text => (Platform.OS === 'android' ? escape(text) : text);

async function openWhenPressed({ type, detail }) {
  if (type === EventType.PRESS) await Linking.openURL(`pinnie:/${detail.notification.data.link}`);
}
notifier.onForegroundEvent(openWhenPressed);
notifier.onBackgroundEvent(openWhenPressed);

export const systemNotifications = {
  permissionState: async () => stateOf(await notifier.getNotificationSettings()),

  /** Once refused, only the system's settings can grant it, so they are opened. */
  async requestPermission() {
    const state = stateOf(await notifier.requestPermission());
    if (state === 'denied') await Linking.openSettings();
    return state;
  },

  async show({ id, title, body, link }) {
    const channelId = await notifier.createChannel({
      id: 'notices',
      name: 'Pinnie',
      importance: AndroidImportance.HIGH,
    });
    await notifier.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: { link: link ?? '/inbox' },
      android: { channelId, smallIcon: 'ic_pinnie', pressAction: { id: 'default' } },
    });
  },
};
