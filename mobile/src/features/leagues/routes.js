export default [
  { name: 'LeagueBrowser', path: 'leagues', load: () => import('./screens/LeagueBrowserScreen') },
  { name: 'LeagueDetail', path: 'leagues/:id', load: () => import('./screens/LeagueDetailScreen') },
];
