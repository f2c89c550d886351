export default [{ name: 'Settings', path: 'settings', tab: 'me', load: () => import('./screens/SettingsScreen') }];
