export default [
  { name: 'LeagueBrowser', path: 'leagues', load: () => import('./screens/LeagueBrowserScreen') },
  { name: 'LeagueDetail', path: 'leagues/:id', load: () => import('./screens/LeagueDetailScreen') },
  { name: 'LeagueManager', path: 'admin/leagues', load: () => import('./screens/LeagueManagerScreen') },
  { name: 'NewLeague', path: 'admin/leagues/new', load: () => import('./screens/NewLeagueScreen') },
  { name: 'LeagueEditor', path: 'admin/leagues/:id', load: () => import('./screens/LeagueEditorScreen') },
];
