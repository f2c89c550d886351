export default [
  { name: 'Scores', path: 'admin/scores', access: 'scorer', load: () => import('./screens/ScoresScreen') },
];
