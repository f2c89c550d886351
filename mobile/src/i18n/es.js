import rules from '@pinnie/rules/strings/es';
import 'moment/locale/es';
import accounts from '../features/accounts/strings.es';
import attendance from '../features/attendance/strings.es';
import awards from '../features/awards/strings.es';
import calendar from '../features/calendar/strings.es';
import cards from '../features/cards/strings.es';
import changeLog from '../features/changeLog/strings.es';
import closures from '../features/closures/strings.es';
import clubs from '../features/clubs/strings.es';
import feed from '../features/feed/strings.es';
import fitness from '../features/fitness/strings.es';
import games from '../features/games/strings.es';
import groups from '../features/groups/strings.es';
import imports from '../features/imports/strings.es';
import leaderboards from '../features/leaderboards/strings.es';
import leagues from '../features/leagues/strings.es';
import notices from '../features/notices/strings.es';
import outbox from '../features/outbox/strings.es';
import picks from '../features/picks/strings.es';
import play from '../features/play/strings.es';
import players from '../features/players/strings.es';
import playoffs from '../features/playoffs/strings.es';
import recruiting from '../features/recruiting/strings.es';
import registration from '../features/registration/strings.es';
import reports from '../features/reports/strings.es';
import schedule from '../features/schedule/strings.es';
import schools from '../features/schools/strings.es';
import scoreboard from '../features/scoreboard/strings.es';
import scoring from '../features/scoring/strings.es';
import settings from '../features/settings/strings.es';
import sharing from '../features/sharing/strings.es';
import sports from '../features/sports/strings.es';
import sso from '../features/sso/strings.es';
import staff from '../features/staff/strings.es';
import stories from '../features/stories/strings.es';
import teams from '../features/teams/strings.es';
import tonight from '../features/tonight/strings.es';
import venues from '../features/venues/strings.es';
import waivers from '../features/waivers/strings.es';
import common from './common.es';

export default {
  common,
  rules,
  accounts,
  attendance,
  awards,
  calendar,
  cards,
  changeLog,
  closures,
  clubs,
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
  sharing,
  sports,
  sso,
  staff,
  stories,
  teams,
  tonight,
  venues,
  waivers,
};
