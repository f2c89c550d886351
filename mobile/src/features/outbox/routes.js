export default [{ name: 'Outbox', path: 'outbox', load: () => import('./screens/OutboxScreen') }];
