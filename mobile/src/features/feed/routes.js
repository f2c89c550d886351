export default [{ name: 'Feed', path: 'feed', load: () => import('./screens/FeedScreen') }];
