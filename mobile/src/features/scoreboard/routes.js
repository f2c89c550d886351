export default [{ name: 'Scoreboard', path: 'scores', load: () => import('./screens/ScoreboardScreen') }];
