import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import { fold } from '../text/index.js';

const MAX_COMPARED_LENGTH = 80;
const MAX_EDIT_SHARE = 0.4;

/** A team name as it is compared. Spreadsheets replace straight quotes with curly ones as people type. */
export const getNameKey = name => fold(name).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

function getEditDistance(a, b) {
  let previousRow = range(b.length + 1);
  for (let row = 0; row < a.length; row++) {
    const currentRow = [row + 1];
    for (let column = 0; column < b.length; column++) {
      const substitution = previousRow[column] + (a[row] === b[column] ? 0 : 1);
      currentRow.push(Math.min(substitution, previousRow[column + 1] + 1, currentRow[column] + 1));
    }
    previousRow = currentRow;
  }
  return previousRow.at(-1);
}

/** Returns the name of the team that `text` most likely misspells, or null if none is close. */
export function suggestTeamName(text, teams) {
  const key = getNameKey(text).slice(0, MAX_COMPARED_LENGTH);
  const closest = minBy(
    teams.map(({ name }) => ({ name, distance: getEditDistance(key, getNameKey(name)) })),
    'distance',
  );
  return closest && closest.distance <= MAX_EDIT_SHARE * closest.name.length ? closest.name : null;
}
