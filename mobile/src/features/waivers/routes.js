export default [
  { name: 'Waiver', path: 'waiver', load: () => import('./screens/WaiverScreen') },
  { name: 'WaiverManager', path: 'admin/waiver', load: () => import('./screens/WaiverManagerScreen') },
];
