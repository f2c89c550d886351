export default [
  { name: 'ScheduleImport', path: 'admin/schedule/import', load: () => import('./screens/ScheduleImportScreen') },
];
