export default [
  { name: 'FreeAgents', path: 'leagues/:id/free-agents', load: () => import('./screens/FreeAgentsScreen') },
  { name: 'FormTeams', path: 'admin/leagues/:id/free-agents', load: () => import('./screens/FormTeamsScreen') },
];
