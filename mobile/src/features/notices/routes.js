export default [
  { name: 'Inbox', path: 'inbox', load: () => import('./screens/InboxScreen') },
  { name: 'Unsubscribe', path: 'unsubscribe', access: 'anyone', load: () => import('./screens/UnsubscribeScreen') },
  { name: 'Notices', path: 'admin/notices', load: () => import('./screens/NoticesScreen') },
  { name: 'NewNotice', path: 'admin/notices/new', load: () => import('./screens/NewNoticeScreen') },
  { name: 'Notice', path: 'admin/notices/:id', load: () => import('./screens/NoticeScreen') },
];
