export default [
  { name: 'Scores', path: 'admin/scores', access: 'scorer', load: () => import('./screens/ScoresScreen') },
  {
    name: 'ScoreEntry',
    path: 'admin/games/:id/score',
    access: 'scorer',
    fullScreen: true,
    load: () => import('./screens/ScoreEntryScreen'),
  },
];
