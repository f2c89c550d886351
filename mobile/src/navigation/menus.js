const item = (key, icon, path) => ({ key, icon, path });

export const TABS = [
  item('play', 'whistle', '/play'),
  item('fitness', 'dumbbell', '/fitness'),
  item('clubs', 'account-group', '/clubs'),
  item('me', 'card-account-details-star', '/me'),
  item('admin', 'view-dashboard', '/admin'),
];

export const PLAYER_MENU = [
  { items: TABS },
  {
    key: 'campus',
    items: [
      item('leagues', 'trophy', '/leagues'),
      item('scoreboard', 'scoreboard', '/scores'),
      item('leaderboards', 'podium', '/leaderboards'),
      item('picks', 'checkbox-marked-circle-outline', '/picks'),
      item('feed', 'lightning-bolt', '/feed'),
      item('cup', 'shield-crown', '/cup'),
      item('champions', 'crown', '/champions'),
    ],
  },
  { key: 'you', items: [item('inbox', 'bell', '/inbox'), item('settings', 'cog', '/settings')] },
];

export const CONSOLE_MENU = [
  {
    key: 'run',
    items: [
      item('tonight', 'scoreboard', '/admin/tonight'),
      item('scores', 'counter', '/admin/scores'),
      item('notices', 'bullhorn', '/admin/notices'),
    ],
  },
  {
    key: 'plan',
    items: [
      item('leagues', 'trophy', '/admin/leagues'),
      item('schedule', 'calendar-month', '/admin/schedule'),
      item('venues', 'map-marker', '/admin/venues'),
      item('fitness', 'dumbbell', '/admin/fitness'),
      item('clubs', 'account-group', '/admin/clubs'),
    ],
  },
  {
    key: 'people',
    items: [
      item('players', 'account-search', '/admin/players'),
      item('groups', 'shield-crown', '/admin/groups'),
      item('achievements', 'medal', '/admin/achievements'),
      item('staff', 'badge-account', '/admin/staff'),
    ],
  },
  {
    key: 'review',
    items: [item('reports', 'chart-bar', '/admin/reports'), item('changeLog', 'history', '/admin/log')],
  },
];

const MENU_PATHS = [...PLAYER_MENU, ...CONSOLE_MENU].flatMap(group => group.items.map(({ path }) => path));

export const isInMenu = screen => MENU_PATHS.includes(`/${screen.path}`);

const PARENT_MENU_KEY_BY_SEGMENT = { waiver: 'leagues', sports: 'leagues', games: 'scores' };

/** Returns the console menu item to highlight for a `path` under /admin that has no item of its own. */
export const getParentMenuKey = path => PARENT_MENU_KEY_BY_SEGMENT[path.split('/')[2]] ?? 'tonight';
