export default [{ name: 'Me', path: 'me', load: () => import('./screens/MeScreen') }];
