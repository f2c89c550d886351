import camelCase from 'lodash/camelCase.js';
import isMatch from 'lodash/isMatch.js';
import { requireUniqueNames } from '../leagues/uniqueNames.js';
import { PINNIE_COLORS } from '../teams/colors.js';
import { fold } from '../text/index.js';
import { choice, decimal, line, listOf, record, whole } from '../validation/index.js';

export const MAX_CUSTOM_SPORTS = 50;
export const MAX_STATS = 8;
const MAX_KEY_PREFIX_LENGTH = 24;

export const SPORT_ICONS = [
  'whistle',
  'water-polo',
  'swim',
  'rugby',
  'cricket',
  'golf',
  'bowling',
  'racquetball',
  'table-tennis',
  'volleyball',
  'soccer',
  'basketball',
  'run-fast',
  'bike',
  'weight-lifter',
  'bullseye-arrow',
  'gamepad-variant',
  'chess-knight',
];

const statSchema = record({
  key: line(40),
  name: line(30).required(),
  short: line(4).uppercase().required(),
  scores: whole(0, 100).required(),
  fantasy: decimal(-100, 100).required(),
});

export const sportSchema = record({
  name: line(40).required(),
  icon: choice(SPORT_ICONS).required(),
  color: choice(PINNIE_COLORS).required(),
  playersNeeded: whole(1, 100).required(),
  stats: requireUniqueNames(listOf(statSchema, MAX_STATS).min(1).required()),
});

/** Derives from `name` an ASCII key that is neither in `usedKeys` nor a property of `Object.prototype`. */
export function createUniqueKey(name, usedKeys) {
  const prefix = camelCase(fold(name).replace(/[^a-z0-9]/g, ' ')).slice(0, MAX_KEY_PREFIX_LENGTH) || 'custom';
  let key = prefix;
  for (let suffix = 2; usedKeys.includes(key) || key in Object.prototype; suffix++) key = `${prefix}${suffix}`;
  return key;
}

/** Keeps the key of each of `stats` that is among `storedStats`, and gives every other a new one. */
export function assignStatKeys(stats, storedStats = []) {
  const storedKeys = storedStats.map(stat => stat.key);
  const assignedKeys = [];
  return stats.map(stat => {
    const isStored = storedKeys.includes(stat.key) && !assignedKeys.includes(stat.key);
    const key = isStored ? stat.key : createUniqueKey(stat.name, [...storedKeys, ...assignedKeys]);
    assignedKeys.push(key);
    return { ...stat, key };
  });
}

/** Returns the first of `storedStats` that `stats` removes or gives other weights. */
export const findAlteredStat = (stats, storedStats) =>
  storedStats.find(({ key, scores, fantasy }) => !stats.some(stat => isMatch(stat, { key, scores, fantasy })));
