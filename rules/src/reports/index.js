import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { fold } from '../text/index.js';

export const REPORT_TABLES = ['seasons', 'sports', 'venues'];

/** `part / total`, or null when `total` is 0. */
export const computeRate = (part, total) => (total ? part / total : null);

/**
 * Groups leagues `{ season, startsAt }` into seasons `{ name, leagues }`, oldest first. A season's name is free text,
 * so names that differ only in case, accents or spacing are one season, ordered by its earliest league.
 */
export function groupIntoSeasons(leagues) {
  const seasons = Object.values(groupBy(leagues, league => `season:${fold(league.season)}`)).map(group => {
    const first = minBy(group, 'startsAt');
    return { name: first.season, startsAt: first.startsAt, leagues: group };
  });
  return sortBy(seasons, ['startsAt', 'name']);
}
