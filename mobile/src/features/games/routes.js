export default [{ name: 'GameDetail', path: 'games/:id', load: () => import('./screens/GameDetailScreen') }];
