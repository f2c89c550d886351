import findKey from 'lodash/findKey.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import { fold } from '../text/index.js';
import { phrase } from '../validation/index.js';
import { getGroupNameKey } from './names.js';
import { MAX_NAME_LENGTH } from './schemas.js';

const MAX_HEADER_INDEX = 20;

// The patterns match text that has been through `normalizeLabel`.
const COLUMN_PATTERNS = {
  name: /^((group|organi[sz]ation|org|chapter)( ?name)?|name|nombre( del grupo)?|grupo|organizacion)$/,
  kind: /^((group|organi[sz]ation|org) ?)?(kind|type|category|tipo|categoria)$/,
  color: /^((group|team) ?)?colou?rs?$/,
};

const KIND_PATTERNS = {
  greek: /^(greek( life)?|frat|fraternity|sorority|fraternidad|sororidad|hermandad)$/,
  residence: /^(residence( hall)?|res hall|hall|dorm|dormitory|residencia)$/,
  other: /^(other|club|organi[sz]ation|org|independent|otr[oa]|organizacion)$/,
};

const COLOR_PATTERNS = {
  yellow: /^(yellow|gold|amarillo|dorado)$/,
  blue: /^(blue|navy|azul)$/,
  purple: /^(purple|violet|morado|violeta)$/,
  green: /^(green|verde)$/,
  orange: /^(orange|naranja)$/,
  pink: /^(pink|rosa)$/,
  teal: /^(teal|turquoise|turquesa)$/,
  red: /^(red|crimson|maroon|rojo)$/,
  lime: /^(lime|lima)$/,
  white: /^(white|silver|blanco)$/,
};

const normalizeLabel = cell => fold(cell.replace(/[_:*.-]/g, ' '));
const hasText = ({ cells }) => /[\p{L}\p{N}]/u.test(cells.join(''));
const matchLabel = (patterns, cell) => findKey(patterns, pattern => pattern.test(normalizeLabel(cell)));

/** Returns the row that names the most known columns, as `{ line, columns }`. Title rows may precede it. */
function findHeader(rows) {
  const candidates = rows.slice(0, MAX_HEADER_INDEX).map(({ line, cells }) => {
    const fields = cells.map(cell => matchLabel(COLUMN_PATTERNS, cell));
    return { line, fields, columns: mapValues(COLUMN_PATTERNS, (_pattern, field) => fields.indexOf(field)) };
  });
  const headers = candidates.filter(({ columns }) => columns.name >= 0);
  return maxBy(headers, ({ fields }) => fields.filter(Boolean).length);
}

function parseRow({ line, cells }, columns) {
  const text = mapValues(columns, index => cells[index] ?? '');
  const group = {
    name: text.name,
    kind: matchLabel(KIND_PATTERNS, text.kind),
    color: matchLabel(COLOR_PATTERNS, text.color),
  };
  const reject = (key, values) => ({ line, name: text.name, problem: phrase(`groups.${key}`, values) });
  if (!group.name) return reject('missingName');
  if (group.name.length > MAX_NAME_LENGTH) return reject('nameTooLong', { max: MAX_NAME_LENGTH });
  if (text.kind && !group.kind) return reject('unknownKind', { value: text.kind });
  if (text.color && !group.color) return reject('unknownColor', { value: text.color });
  return { line, ...group };
}

/**
 * Parses `[{ line, cells }]` into `{ rows: [{ line, name, kind?, color?, problem? }] }`, or returns `{ problem }` when
 * the header is missing or ambiguous. A `problem` is a phrase. An empty kind or color cell leaves that field undefined.
 */
export function parseGroupTable(tableRows) {
  const header = findHeader(tableRows);
  if (!header) return { problem: phrase('groups.missingHeader') };
  if (header.fields.lastIndexOf('name') !== header.columns.name)
    return { problem: phrase('groups.ambiguousHeader', { line: header.line }) };

  const isRepeatedHeader = ({ cells }) => matchLabel(COLUMN_PATTERNS, cells[header.columns.name] ?? '') === 'name';
  const rows = tableRows
    .filter(row => row.line > header.line && hasText(row) && !isRepeatedHeader(row))
    .map(row => parseRow(row, header.columns));

  const firstLineByName = new Map();
  for (const row of rows.filter(({ name }) => name)) {
    const firstLine = firstLineByName.get(getGroupNameKey(row.name));
    if (firstLine) row.problem ??= phrase('groups.duplicateName', { line: firstLine });
    else firstLineByName.set(getGroupNameKey(row.name), row.line);
  }
  return { rows };
}
