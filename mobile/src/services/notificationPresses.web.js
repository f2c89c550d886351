// The service worker receives the browser's notification events.
export const registerNotificationEvents = () => {};

export function onNotificationPress(handler) {
  const listener = ({ data }) => data.openLink && handler(data.openLink);
  navigator.serviceWorker?.addEventListener('message', listener);
  return () => navigator.serviceWorker?.removeEventListener('message', listener);
}
