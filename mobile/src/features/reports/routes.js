export default [{ name: 'Reports', path: 'admin/reports', load: () => import('./screens/ReportsScreen') }];
