export default [
  { name: 'Inbox', path: 'inbox', load: () => import('./screens/InboxScreen') },
  { name: 'Unsubscribe', path: 'unsubscribe', access: 'anyone', load: () => import('./screens/UnsubscribeScreen') },
];
