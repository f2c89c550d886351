import { DEFAULT_PLAYING_TIMES } from '@pinnie/rules/schedule';
import { addDays } from '@pinnie/rules/time';
import intersection from 'lodash/intersection';
import max from 'lodash/max';
import min from 'lodash/min';

const DEFAULT_SEASON_DAYS = 56;

export const listDivisionIds = league => league.divisions.map(division => division.id);

export const selectLeagues = (leagues, divisionIds) =>
  leagues.filter(league => league.divisions.some(division => divisionIds.includes(division.id)));

/** Spans what is left of the playing dates of `leagues`, or eight weeks if they have none. */
export function getDefaultDates(leagues, today) {
  const firstDate = max([addDays(today, 1), min(leagues.map(league => league.firstDate))]);
  const lastDate = max(leagues.map(league => league.lastDate));
  return { firstDate, lastDate: lastDate >= firstDate ? lastDate : addDays(firstDate, DEFAULT_SEASON_DAYS - 1) };
}

export const createInitialSettings = (leagues, today) => ({
  ...DEFAULT_PLAYING_TIMES,
  ...getDefaultDates(leagues, today),
  divisionIds: leagues.flatMap(listDivisionIds),
  keepsLeagueDates: true,
  venues: [],
  leagueVenues: [],
  meetings: 1,
  gameCap: null,
  effort: 'default',
});

/** Returns the chosen venues in which a league plays: all of them, unless it is restricted to some. */
export function getLeagueVenues({ venues, leagueVenues }, leagueId) {
  const ownVenues = intersection(venues, leagueVenues.find(entry => entry.leagueId === leagueId)?.venues);
  return ownVenues.length ? ownVenues : venues;
}

/** Drops the settings whose fields the form is not showing. */
export function normalizeSettings(settings, chosenLeagues) {
  if (chosenLeagues.length === 1) return { ...settings, keepsLeagueDates: false, leagueVenues: [] };
  const leagueVenues = chosenLeagues.map(({ id }) => ({ leagueId: id, venues: getLeagueVenues(settings, id) }));
  return { ...settings, leagueVenues: leagueVenues.filter(entry => entry.venues.length < settings.venues.length) };
}
