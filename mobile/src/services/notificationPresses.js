import { Platform } from 'react-native';
import notifier, { EventType } from 'react-native-notify-kit';

let openLink = null;
let pendingLink = null;
let lastPressedId = null;

function handlePress({ id, data }) {
  // Android reports the press that launched the app both as an event and as the initial notification.
  if (id === lastPressedId) return;
  lastPressedId = id;
  if (openLink) openLink(data.link);
  else pendingLink = data.link;
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) handlePress(detail.notification);
}

/** Registers the notification event handlers. Call it at startup, since a background event renders no component. */
export function registerNotificationEvents() {
  notifier.onForegroundEvent(handleEvent);
  notifier.onBackgroundEvent(handleEvent);
}

/** Calls `handler(link)` for each pressed notification, including the one that launched the app. */
export function onNotificationPress(handler) {
  openLink = handler;
  if (pendingLink) handler(pendingLink);
  pendingLink = null;
  if (Platform.OS === 'android')
    notifier.getInitialNotification().then(initial => initial && handlePress(initial.notification));
  return () => {
    openLink = null;
  };
}
