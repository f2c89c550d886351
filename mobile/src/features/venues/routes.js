export default [{ name: 'Venues', path: 'admin/venues', load: () => import('./screens/VenuesScreen') }];
