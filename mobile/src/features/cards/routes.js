export default [
  { name: 'Me', path: 'me', load: () => import('./screens/MeScreen') },
  { name: 'Comparison', path: 'me/compare', load: () => import('./screens/ComparisonScreen') },
  { name: 'SeasonRecap', path: 'me/recap', load: () => import('./screens/RecapScreen') },
  { name: 'PlayerCard', path: 'players/:id', load: () => import('./screens/PlayerCardScreen') },
  { name: 'PlayerSport', path: 'players/:id/sports/:sport', load: () => import('./screens/PlayerSportScreen') },
];
