export default [{ name: 'Fitness', path: 'fitness', load: () => import('./screens/FitnessScreen') }];
