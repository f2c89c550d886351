export default [
  { name: 'Trophy', path: 'trophies/:leagueId', load: () => import('./screens/TrophyScreen') },
  { name: 'Champions', path: 'champions', load: () => import('./screens/ChampionsScreen') },
  { name: 'AdminAchievements', path: 'admin/achievements', load: () => import('./screens/AdminAchievementsScreen') },
];
