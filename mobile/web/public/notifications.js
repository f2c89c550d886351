/* global clients, self */
self.addEventListener('notificationclick', event => {
  const link = event.notification.data;
  event.notification.close();
  event.waitUntil(
    clients.matchAll({ type: 'window' }).then(([tab]) => {
      tab?.postMessage({ openLink: link });
      return tab ? tab.focus() : clients.openWindow(link);
    }),
  );
});
