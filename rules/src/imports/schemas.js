import { choice, id, line, listOf, paragraph, record, whole } from '../validation/index.js';
import { IMPORT_FIELDS } from './columns.js';

export const FILE_LIMITS = { megabytes: 2, unpackedMegabytes: 20, rows: 10_000, columns: 100 };
export const MAX_IMPORTED_GAMES = 2000;

/** The result of the app's `pickFile`. `readTable` enforces `FILE_LIMITS`, with a message that names the limit. */
export const uploadedFileSchema = record({
  name: line(255).default(''),
  base64: paragraph(2 * FILE_LIMITS.megabytes * 2 ** 20).defined(),
});

const createLineNumberField = () => whole(1, 2 ** 31 - 1).required();

/** Text that replaces the cells of one line of the file. */
export const correctionSchema = record({
  line: createLineNumberField(),
  date: line(40),
  time: line(40),
  home: line(80),
  away: line(80),
  venue: line(80),
  homeScore: line(10),
  awayScore: line(10),
});

const columnsSchema = record(
  Object.fromEntries(IMPORT_FIELDS.map(field => [field, whole(0, FILE_LIMITS.columns - 1).nullable()])),
);

export const scheduleImportSchema = record({
  leagueId: id().required(),
  file: uploadedFileSchema.required(),
  // Overrides the guessed column index of a field. Null means that the file has no such column.
  columns: columnsSchema.default({}),
  dateOrder: choice(['monthFirst', 'dayFirst']).nullable(),
  meridiem: choice(['am', 'pm']).nullable(),
  corrections: listOf(correctionSchema, MAX_IMPORTED_GAMES).default([]),
  excludedLines: listOf(createLineNumberField(), MAX_IMPORTED_GAMES).default([]),
});
