import min from 'lodash/min.js';
import { DAY_MS, addDays, atLocal, clockOf, dayOf } from '../time/index.js';

/**
 * Moves every date of `leagues` by the same number of days, so that the earliest registration opens on `regOpensDate`.
 * Instants keep their wall-clock time in `timeZone`.
 */
export function shiftLeagueDates(leagues, regOpensDate, timeZone) {
  const earliestDate = min(leagues.map(league => dayOf(league.regOpens, timeZone)));
  const dayCount = (Date.parse(regOpensDate) - Date.parse(earliestDate)) / DAY_MS;
  const shiftDate = date => date && addDays(date, dayCount);
  const shiftInstant = instant =>
    instant && atLocal(shiftDate(dayOf(instant, timeZone)), clockOf(instant, timeZone), timeZone);

  return leagues.map(league => ({
    ...league,
    regOpens: shiftInstant(league.regOpens),
    regCloses: shiftInstant(league.regCloses),
    rosterDeadline: shiftInstant(league.rosterDeadline),
    firstDate: shiftDate(league.firstDate),
    lastDate: shiftDate(league.lastDate),
  }));
}
