export default [{ name: 'Leaderboards', path: 'leaderboards', load: () => import('./screens/LeaderboardsScreen') }];
