export default [
  { name: 'ScheduleBuilder', path: 'admin/schedule', load: () => import('./screens/ScheduleBuilderScreen') },
];
