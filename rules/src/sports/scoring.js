import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';

const weigh = (sport, values, weight) => sumBy(sport.stats, stat => (values?.[stat.key] ?? 0) * stat[weight]);

/** What a player's stat line adds to the team's score. */
export const pointsOf = (sport, values) => weigh(sport, values, 'scores');

export const fantasyScore = (sport, values) => round(weigh(sport, values, 'fantasy'), 1);

/** The players' total when one side's stat lines do not add up to its score, else null. No lines, no warning. */
export function sumMismatch(sport, lines, score) {
  const entered = lines.filter(({ values }) => Object.keys(values ?? {}).length > 0);
  const total = sumBy(entered, ({ values }) => pointsOf(sport, values));
  return entered.length > 0 && score != null && total !== score ? total : null;
}

// A school's own sports carry their names; built-in ones are translated.
export const sportName = (sport, t) => sport.name ?? t(`rules.sports.names.${sport.key}`);
export const statName = (stat, t) => stat.name ?? t(`rules.sports.stats.${stat.key}`);
export const statShortName = (stat, t) => stat.short ?? t(`rules.sports.short.${stat.key}`);
