import { lazy } from 'react';
import accounts from '../features/accounts/routes';
import awards from '../features/awards/routes';
import cards from '../features/cards/routes';
import changeLog from '../features/changeLog/routes';
import closures from '../features/closures/routes';
import clubs from '../features/clubs/routes';
import console from '../features/console/routes';
import feed from '../features/feed/routes';
import fitness from '../features/fitness/routes';
import games from '../features/games/routes';
import groups from '../features/groups/routes';
import imports from '../features/imports/routes';
import leaderboards from '../features/leaderboards/routes';
import leagues from '../features/leagues/routes';
import notices from '../features/notices/routes';
import outbox from '../features/outbox/routes';
import picks from '../features/picks/routes';
import play from '../features/play/routes';
import players from '../features/players/routes';
import playoffs from '../features/playoffs/routes';
import recruiting from '../features/recruiting/routes';
import registration from '../features/registration/routes';
import reports from '../features/reports/routes';
import schedule from '../features/schedule/routes';
import schools from '../features/schools/routes';
import scoreboard from '../features/scoreboard/routes';
import scoring from '../features/scoring/routes';
import settings from '../features/settings/routes';
import sports from '../features/sports/routes';
import sso from '../features/sso/routes';
import staff from '../features/staff/routes';
import teams from '../features/teams/routes';
import tonight from '../features/tonight/routes';
import venues from '../features/venues/routes';
import waivers from '../features/waivers/routes';
import { TABS } from './menus';
import NotFoundScreen from './NotFoundScreen';

const FEATURES = [
  accounts,
  awards,
  cards,
  changeLog,
  closures,
  clubs,
  console,
  feed,
  fitness,
  games,
  groups,
  imports,
  leaderboards,
  leagues,
  notices,
  outbox,
  picks,
  play,
  players,
  playoffs,
  recruiting,
  registration,
  reports,
  schedule,
  schools,
  scoreboard,
  scoring,
  settings,
  sports,
  sso,
  staff,
  teams,
  tonight,
  venues,
  waivers,
];

/**
 * A screen has a `name`, a `path`, and `load` or a `component`. By default its `access` and `tab` follow from how its
 * path starts. A `fullScreen` one hides a phone's tab bar.
 */
export const SCREENS = [...FEATURES.flat(), { name: 'NotFound', path: 'not-found', component: NotFoundScreen }].map(
  screen => {
    const [start] = screen.path.split('/');
    return {
      access: start === 'admin' ? 'admin' : 'member',
      tab: TABS.some(tab => tab.key === start) ? start : 'play',
      component: screen.load && lazy(screen.load),
      ...screen,
    };
  },
);
