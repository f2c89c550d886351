import Papa from 'papaparse';

// Papa's own pattern stops at a line break, and would miss a formula that has one.
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

/**
 * What a route with `download: true` returns for a table. The byte-order mark makes Excel read UTF-8, and text that
 * would run as a formula gets a leading apostrophe. Numbers stay numbers.
 */
export const csvFile = (name, header, rows) => ({
  name: `${name}.csv`,
  type: 'text/csv; charset=utf-8',
  content: `\uFEFF${Papa.unparse([header, ...rows], { escapeFormulae: STARTS_A_FORMULA })}\r\n`,
});
