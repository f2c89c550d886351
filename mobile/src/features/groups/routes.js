export default [
  { name: 'Cup', path: 'cup', load: () => import('./screens/CupScreen') },
  { name: 'Group', path: 'groups/:id', load: () => import('./screens/GroupScreen') },
  { name: 'GroupManager', path: 'admin/groups', load: () => import('./screens/GroupManagerScreen') },
];
