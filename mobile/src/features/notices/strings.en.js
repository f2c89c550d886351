export default {
  inbox: {
    unread: 'Unread',
    unreadCount_one: '1 unread',
    unreadCount_other: '{{count}} unread',
    markRead: 'Mark as read',
    markAllRead: 'Mark all as read',
    preferences: 'Alert settings',
    empty: 'No alerts yet',
    emptyBody: 'Cancellations, new game times, results and news from your rec center arrive here.',
    browseLeagues: 'Browse leagues',
  },
  unsubscribe: {
    title: 'Email alerts',
    question: 'Stop getting email from Pinnie?',
    consequence:
      'Email is how a cancellation reaches you while the app is closed. Alerts still go to your Pinnie inbox.',
    action: 'Unsubscribe',
    incompleteLink: 'This unsubscribe link is not complete. Open it again from the email.',
    done: 'You are unsubscribed',
    doneBody: 'You can turn email back on in Settings. Sign-in codes that you ask for still arrive.',
    openApp: 'Open Pinnie',
  },
};
