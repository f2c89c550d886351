import { EventEmitter } from 'node:events';

/** Push without a network: a PushSender whose messages fire `onReceive` in this process, and then go to `relay`. */
export function createLocalPush({ relay } = {}) {
  const deliveries = new EventEmitter();
  const push = {
    sent: [],
    isFailing: false,

    async send(userIds, message) {
      if (push.isFailing) throw new Error('Push is down');
      for (const userId of userIds) {
        push.sent.push({ userId, ...message });
        deliveries.emit(userId, message);
      }
      await relay?.send(userIds, message);
    },

    sentTo: userId => push.sent.filter(message => message.userId === userId),

    /** The PushService of one person's device. */
    serviceFor: userId => ({
      register: async () => `local:${userId}`,
      permissionState: async () => 'granted',
      onReceive(handler) {
        deliveries.on(userId, handler);
        return () => deliveries.off(userId, handler);
      },
    }),
  };
  return push;
}
