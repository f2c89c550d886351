export default [{ name: 'SportManager', path: 'admin/sports', load: () => import('./screens/SportManagerScreen') }];
