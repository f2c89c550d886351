import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import { venueKey } from '../games/index.js';
import { findHeaderRow, guessColumns, listMissingFields } from './columns.js';
import { extractFields, findSkipReason } from './extractFields.js';
import { getNameKey, suggestTeamName } from './matchTeam.js';
import { inferDateOrder, parseDate } from './parseDate.js';
import { inferMeridiem } from './parseTime.js';
import { readLine } from './readLine.js';

const getSeason = ({ firstDate, lastDate }, today) => ({
  isKnown: Boolean(firstDate && lastDate),
  firstDate: firstDate ?? lastDate ?? today,
  lastDate: lastDate ?? firstDate ?? today,
});

/** Maps each venue key to one spelling: the school's own, or else the file's first that has a capital letter. */
function chooseVenueSpellings(knownNames, fileNames) {
  const byPriority = [...knownNames, ...fileNames.filter(name => name !== name.toLowerCase()), ...fileNames];
  return new Map(byPriority.reverse().map(name => [venueKey(name), name]));
}

/**
 * Reads the `rows` of a schedule file for one league. `choices` follow `scheduleImportSchema`.
 * Each of the result's `lines` has an `outcome`: new, skipped (with a `reason`), excluded or problem.
 */
export function parseSchedule(rows, choices, { league, teams, venueNames, timezone, today }) {
  const header = findHeaderRow(rows);
  const columns = { ...(header && guessColumns(header.cells)), ...choices.columns };
  const dataRows = header
    ? rows.filter(row => row.line > header.line && row.cells.join() !== header.cells.join())
    : rows;
  const layout = {
    columns,
    header: header?.cells ?? [],
    sample: dataRows[0]?.cells ?? [],
    missingFields: listMissingFields(columns),
  };
  if (layout.missingFields.length) return { ...layout, lines: [], needsDateOrder: false, needsMeridiem: false };

  const teamsByKey = new Map(teams.map(team => [getNameKey(team.name), team]));
  const corrections = keyBy(choices.corrections, 'line');
  const entries = dataRows.map(({ line, cells }) => ({
    ...extractFields(cells, columns, teamsByKey),
    ...corrections[line],
    line,
  }));
  const listDistinct = field => uniq(entries.map(entry => entry[field]));

  const season = getSeason(league, today);
  const inferredOrder = inferDateOrder(listDistinct('date'), season);
  const inferredMeridiem = inferMeridiem(
    entries.filter(entry => !corrections[entry.line]?.time).map(entry => entry.time),
  );
  const reader = {
    timezone,
    teamsByKey,
    dateOrder: choices.dateOrder ?? inferredOrder,
    meridiem: choices.meridiem ?? inferredMeridiem,
    parseDateAs: memoize(
      (text, dateOrder) => parseDate(text, dateOrder, season),
      (text, dateOrder) => dateOrder + text,
    ),
    suggestName: memoize(text => suggestTeamName(text, teams)),
  };
  const spellings = chooseVenueSpellings(venueNames, listDistinct('venue'));
  const excludedLines = new Set(choices.excludedLines);

  const lines = entries.map(({ line, ...fields }) => {
    // A corrected time comes from a picker, so it is always on a 24-hour clock.
    const lineReader = corrections[line]?.time ? { ...reader, meridiem: 'am' } : reader;
    const game = { line, fields, ...readLine({ ...fields, venue: spellings.get(venueKey(fields.venue)) }, lineReader) };
    const reason = findSkipReason(fields, teamsByKey);
    if (excludedLines.has(line)) return { ...game, outcome: 'excluded', problems: [] };
    if (reason) return { ...game, outcome: 'skipped', reason, problems: [] };
    return { ...game, outcome: game.problems.length ? 'problem' : 'new' };
  });
  return { ...layout, lines, needsDateOrder: !inferredOrder, needsMeridiem: !inferredMeridiem };
}
