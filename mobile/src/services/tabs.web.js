import { createLocks } from '../utils/createLocks';

const channel = new BroadcastChannel('pinnie');

export const tabs = {
  // Browsers offer locks across tabs only over https and on localhost.
  withLock: navigator.locks ? (name, work) => navigator.locks.request(name, work) : createLocks(),
  tell: message => channel.postMessage(message),
  onMessage(handler) {
    const listener = event => handler(event.data);
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
