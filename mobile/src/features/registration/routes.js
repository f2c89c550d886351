export default [
  { name: 'Registration', path: 'admin/leagues/:id/registration', load: () => import('./screens/RegistrationScreen') },
];
