const REQUIRED_TEAM_COUNT = 2;

/** Returns the steps from an empty school to its first schedule. `path` is the screen on which a step is done. */
export const listSetupSteps = ({ venueCount, league }) => [
  { key: 'league', icon: 'trophy', isDone: Boolean(league), path: '/admin/leagues/new' },
  {
    key: 'registration',
    icon: 'door-open',
    isDone: Boolean(league) && league.status !== 'draft',
    path: `/admin/leagues/${league?.id}`,
  },
  { key: 'venues', icon: 'map-marker', isDone: venueCount > 0, path: '/admin/venues' },
  {
    key: 'teams',
    icon: 'account-group',
    isDone: league?.eligibleTeamCount >= REQUIRED_TEAM_COUNT,
    path: '/admin/tonight',
  },
  { key: 'schedule', icon: 'calendar-month', isDone: false, path: `/admin/schedule?leagueId=${league?.id}` },
];
