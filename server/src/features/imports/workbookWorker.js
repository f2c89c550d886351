import { FILE_LIMITS } from '@pinnie/rules/imports';
import { MINUTE_MS } from '@pinnie/rules/time';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';

const MAX_UNPACKED_BYTES = FILE_LIMITS.unpackedMegabytes * 2 ** 20;
const LAST_XLSX_ROW = 2 ** 20;
// A cell that holds only a time is dated at the workbook's epoch, which is in 1899 or 1904.
const LAST_EPOCH_YEAR = 1904;
const ROW_OR_CELL_TAG = /<(?:[\w.-]+:)?(?:row|c)\s[^<]*|<(?:[\w.-]+:)?(?<valueTag>v|is)[\s>]/g;
const ADDRESS_ATTRIBUTE = /[\s:]r\s*=\s*["']([^"']*)/g;

class LimitError extends Error {
  constructor(limitName) {
    super(`Workbook exceeds FILE_LIMITS.${limitName}`);
    this.limitName = limitName;
  }
}

/** Unpacks the XML entries. fflate writes no more than an entry's declared size, so the declared total is a bound. */
function unpackEntries(bytes) {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw new LimitError('unpackedMegabytes');
      return true;
    },
  });
}

const parseColumnNumber = letters => [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The reader allocates every cell up to the last value, so one far-off value in a tiny file could exhaust memory. */
function assertSheetExtent(xml) {
  let [rowNumber, columnNumber] = [0, 0];
  for (const tag of xml.matchAll(ROW_OR_CELL_TAG)) {
    for (const [, address] of tag[0].matchAll(ADDRESS_ATTRIBUTE)) {
      const match = address.match(/^([A-Z]{0,3})(\d+)$/);
      if (!match || Number(match[2]) > LAST_XLSX_ROW) throw new Error(`Invalid cell address: ${address}`);
      columnNumber = parseColumnNumber(match[1]);
      rowNumber = Math.max(rowNumber, Number(match[2]));
    }
    if (tag.groups.valueTag && rowNumber > FILE_LIMITS.rows) throw new LimitError('rows');
    if (tag.groups.valueTag && columnNumber > FILE_LIMITS.columns) throw new LimitError('columns');
  }
}

function formatCell(value) {
  if (!(value instanceof Date)) return String(value ?? '');
  const timestamp = new Date(Math.round(value / MINUTE_MS) * MINUTE_MS).toISOString();
  const [date, time] = [timestamp.slice(0, 10), timestamp.slice(11, 16)];
  if (value.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** Returns `{ rows }` of strings, `{ exceededLimit }` with a key of `FILE_LIMITS`, or `{}` for an invalid workbook. */
export default async function readWorkbook(bytes) {
  try {
    const entries = unpackEntries(bytes);
    const documents = Object.values(entries).map(entry => strFromU8(entry));
    documents.filter(xml => xml.includes('sheetData')).forEach(assertSheetExtent);
    // Repacking ensures that the reader sees only the bytes that were checked.
    const rows = await readSheet(Buffer.from(zipSync(entries, { level: 0 })));
    return { rows: rows.map(cells => cells.map(formatCell)) };
  } catch (error) {
    return error instanceof LimitError ? { exceededLimit: error.limitName } : {};
  }
}
