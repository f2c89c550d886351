export default [
  { name: 'CallOff', path: 'admin/call-off', load: () => import('./screens/CallOffScreen') },
  { name: 'Closure', path: 'admin/closures/:id', load: () => import('./screens/ClosureScreen') },
  { name: 'MakeUps', path: 'admin/make-ups', load: () => import('./screens/MakeUpsScreen') },
];
