export default [
  { name: 'Clubs', path: 'clubs', load: () => import('./screens/ClubsScreen') },
  { name: 'Club', path: 'clubs/:id', load: () => import('./screens/ClubScreen') },
  { name: 'ClubEditor', path: 'admin/clubs', load: () => import('./screens/ClubEditorScreen') },
];
