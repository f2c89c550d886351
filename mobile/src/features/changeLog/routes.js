export default [{ name: 'ChangeLog', path: 'admin/log', load: () => import('./screens/ChangeLogScreen') }];
