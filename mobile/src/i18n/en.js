import rules from '@pinnie/rules/strings/en';
import accounts from '../features/accounts/strings.en';
import attendance from '../features/attendance/strings.en';
import awards from '../features/awards/strings.en';
import calendar from '../features/calendar/strings.en';
import cards from '../features/cards/strings.en';
import changeLog from '../features/changeLog/strings.en';
import closures from '../features/closures/strings.en';
import clubs from '../features/clubs/strings.en';
import feed from '../features/feed/strings.en';
import fitness from '../features/fitness/strings.en';
import games from '../features/games/strings.en';
import groups from '../features/groups/strings.en';
import imports from '../features/imports/strings.en';
import leaderboards from '../features/leaderboards/strings.en';
import leagues from '../features/leagues/strings.en';
import notices from '../features/notices/strings.en';
import outbox from '../features/outbox/strings.en';
import picks from '../features/picks/strings.en';
import play from '../features/play/strings.en';
import players from '../features/players/strings.en';
import playoffs from '../features/playoffs/strings.en';
import recruiting from '../features/recruiting/strings.en';
import registration from '../features/registration/strings.en';
import reports from '../features/reports/strings.en';
import schedule from '../features/schedule/strings.en';
import schools from '../features/schools/strings.en';
import scoreboard from '../features/scoreboard/strings.en';
import scoring from '../features/scoring/strings.en';
import settings from '../features/settings/strings.en';
import sharing from '../features/sharing/strings.en';
import sports from '../features/sports/strings.en';
import sso from '../features/sso/strings.en';
import staff from '../features/staff/strings.en';
import stories from '../features/stories/strings.en';
import teams from '../features/teams/strings.en';
import tonight from '../features/tonight/strings.en';
import venues from '../features/venues/strings.en';
import waivers from '../features/waivers/strings.en';
import common from './common.en';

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
