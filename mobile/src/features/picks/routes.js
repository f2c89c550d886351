export default [{ name: 'Picks', path: 'picks', load: () => import('./screens/PicksScreen') }];
