export default [{ name: 'Clubs', path: 'clubs', load: () => import('./screens/ClubsScreen') }];
