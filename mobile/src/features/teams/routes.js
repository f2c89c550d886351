export default [
  { name: 'Team', path: 'teams/:id', load: () => import('./screens/TeamScreen') },
  { name: 'CreateTeam', path: 'leagues/:id/new-team', load: () => import('./screens/CreateTeamScreen') },
  { name: 'JoinTeam', path: 'join/:code?', load: () => import('./screens/JoinTeamScreen') },
];
