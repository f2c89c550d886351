// Safari on an iPhone has no Notification until the app is added to the home screen.
const permissionState = async () =>
  ({ granted: 'granted', default: 'prompt' })[window.Notification?.permission] ?? 'denied';

export const systemNotifications = {
  permissionState,

  async requestPermission() {
    await window.Notification?.requestPermission();
    return permissionState();
  },

  // The tag makes one notification of the copies that several tabs show.
  async show({ id, title, body, link }) {
    const registration = await navigator.serviceWorker?.getRegistration();
    await registration?.showNotification(title, { body, tag: id, icon: '/icon-192.png', data: link ?? '/inbox' });
  },
};
