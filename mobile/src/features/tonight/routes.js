export default [{ name: 'Tonight', path: 'admin/tonight', load: () => import('./screens/TonightScreen') }];
