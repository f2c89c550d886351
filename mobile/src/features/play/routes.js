export default [{ name: 'Play', path: 'play', load: () => import('./screens/PlayScreen') }];
