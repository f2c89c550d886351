import { isUtf8 } from 'node:buffer';
import { FILE_LIMITS } from '@pinnie/rules/imports';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import Papa from 'papaparse';
import { badInput, tooLarge } from '../../platform/errors.js';

const MAX_FILE_BYTES = FILE_LIMITS.megabytes * 2 ** 20;
const WORKBOOK_WORKER = new URL('./workbookWorker.js', import.meta.url).href;
const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
const DELIMITERS = [',', ';', '\t', '|'];
const FORMULA_ESCAPE = /^'(?=[=+\-@])/;

/** The `bodyLimit` of a route that takes an uploaded file. */
export const UPLOAD_BODY_LIMIT = 2 * MAX_FILE_BYTES;

// Papa's own detection expects rows of equal length, so a title above the header defeats it.
const detectDelimiter = text =>
  maxBy(DELIMITERS, delimiter => {
    const { data: rows } = Papa.parse(text, { delimiter, preview: 50 });
    return sumBy(rows, cells => cells.length - 1);
  });

function parseCsv(bytes) {
  if (!isUtf8(bytes) || bytes.includes(0)) throw badInput('imports.unreadableText');
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const { data: rows, errors } = Papa.parse(text, { delimiter: detectDelimiter(text), newline: '\n' });
  if (errors.length) throw badInput('imports.unclosedQuote', { line: errors[0].row + 1 });
  return rows;
}

async function parseWorkbook(ctx, bytes) {
  const { rows, exceededLimit } = await ctx.parts.workers.run(bytes, { filename: WORKBOOK_WORKER });
  if (exceededLimit) throw tooLarge(`imports.limits.${exceededLimit}`, FILE_LIMITS);
  if (!rows) throw badInput('imports.unreadableWorkbook');
  return rows;
}

const normalizeCell = cell => cell.normalize().replace(/\s+/g, ' ').trim().replace(FORMULA_ESCAPE, '');

/**
 * Reads an uploaded CSV file, or the first sheet of an xlsx file, as `[{ line, cells }]` without its empty rows.
 * `line` is the row number that a spreadsheet shows. Cells are trimmed strings; xlsx dates become `YYYY-MM-DD`,
 * `HH:mm` or both. Throws a 400 or 413 refusal that names the cause.
 */
export async function readTable(ctx, { base64 }) {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > MAX_FILE_BYTES) throw tooLarge('imports.limits.megabytes', FILE_LIMITS);

  const isWorkbook = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const rows = (isWorkbook ? await parseWorkbook(ctx, bytes) : parseCsv(bytes))
    .map((cells, index) => ({ line: index + 1, cells: cells.map(normalizeCell) }))
    .filter(row => row.cells.some(Boolean));

  if (!rows.length) throw badInput('imports.emptyFile');
  if (rows.length > FILE_LIMITS.rows) throw tooLarge('imports.limits.rows', FILE_LIMITS);
  if (rows.some(row => row.cells.findLastIndex(Boolean) >= FILE_LIMITS.columns))
    throw tooLarge('imports.limits.columns', FILE_LIMITS);
  return rows.map(({ line, cells }) => ({ line, cells: cells.slice(0, FILE_LIMITS.columns) }));
}
