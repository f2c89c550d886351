export default [{ name: 'Console', path: 'admin', access: 'scorer', load: () => import('./screens/ConsoleScreen') }];
