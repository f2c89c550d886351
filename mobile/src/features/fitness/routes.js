export default [
  { name: 'Fitness', path: 'fitness', load: () => import('./screens/FitnessScreen') },
  { name: 'FitnessEditor', path: 'admin/fitness', load: () => import('./screens/FitnessEditorScreen') },
  { name: 'ClassDetail', path: 'admin/fitness/:id', load: () => import('./screens/ClassDetailScreen') },
];
