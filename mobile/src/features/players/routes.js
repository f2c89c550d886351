export default [
  { name: 'PlayerDirectory', path: 'admin/players', load: () => import('./screens/PlayerDirectoryScreen') },
  { name: 'PlayerRecord', path: 'admin/players/:id', load: () => import('./screens/PlayerRecordScreen') },
];
