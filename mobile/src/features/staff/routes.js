export default [{ name: 'Staff', path: 'admin/staff', load: () => import('./screens/StaffScreen') }];
