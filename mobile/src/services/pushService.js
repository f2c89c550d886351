import { Platform } from 'react-native';
import { systemNotifications } from './systemNotifications';

const CATCH_UP_LIMIT = 5;

/**
 * The real PushService. It receives over the app's own socket, and after a gap in the connection reads what it
 * missed from the inbox. A PushService has `register()`, `onReceive(handler)`, `permissionState()`, which gives
 * granted, denied or prompt, and `requestPermission()`.
 */
export function createPushService({ live, request }) {
  return {
    register: async () => `socket:${Platform.OS}`,
    permissionState: systemNotifications.permissionState,
    requestPermission: systemNotifications.requestPermission,

    onReceive(handler) {
      const seen = new Set();
      let hasCaughtUp = false;

      async function receive(message) {
        if (seen.has(message.id)) return;
        seen.add(message.id);
        handler(message);
        if ((await systemNotifications.permissionState()) === 'granted') await systemNotifications.show(message);
      }

      // What was in the inbox before the app opened is shown by the bell, not announced again.
      async function catchUp() {
        const inbox = await request({ url: '/me/inbox', params: { limit: CATCH_UP_LIMIT } }).catch(() => null);
        if (!inbox) return;
        for (const message of [...inbox.items].reverse()) {
          if (hasCaughtUp && !message.readAt) receive(message);
          else seen.add(message.id);
        }
        hasCaughtUp = true;
      }

      const stops = [live.on('push', receive), live.on('connect', catchUp)];
      return () => stops.forEach(stop => stop());
    },
  };
}
