export default [
  { name: 'Playoffs', path: 'admin/leagues/:id/playoffs', load: () => import('./screens/PlayoffsScreen') },
];
