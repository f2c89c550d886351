import sumBy from 'lodash/sumBy.js';
import { isRegistrationOpen } from './registration.js';

export const countTeams = league => sumBy(league.divisions, 'teamCount');

const ACTION_CONDITIONS = {
  open: league => league.status === 'draft',
  unpublish: league => league.status === 'open' && countTeams(league) === 0,
  closeRegistration: isRegistrationOpen,
  close: league => ['open', 'active', 'playoffs'].includes(league.status),
  reopen: league => league.status === 'complete',
};

export const LEAGUE_ACTIONS = Object.keys(ACTION_CONDITIONS);

/** Returns the status changes that staff can apply to `league` at time `now`. */
export const listLeagueActions = (league, now) =>
  LEAGUE_ACTIONS.filter(action => ACTION_CONDITIONS[action](league, now));
