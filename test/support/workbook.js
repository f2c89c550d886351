import { strToU8, zipSync } from 'fflate';
import escape from 'lodash/escape.js';
import mapValues from 'lodash/mapValues.js';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLE_INDEXES = { date: 1, time: 2 };

const STATIC_ENTRIES = {
  'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS}">
    <sheets><sheet name="Games" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  'xl/_rels/workbook.xml.rels': `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/>
    <Relationship Id="rId2" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
  'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}">
    <cellXfs count="3"><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="18"/></cellXfs></styleSheet>`,
};

function formatCell(cell, address) {
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
  return `<c r="${address}" s="${STYLE_INDEXES[cell.format] ?? 0}"><v>${cell.serial ?? cell}</v></c>`;
}

/** Returns the bytes of an xlsx file. A cell is a string, a number, or `{ serial, format }` with 'date' or 'time'. */
export function createWorkbook(rows, firstRowNumber = 1) {
  const rowElements = rows.map((cells, index) => {
    const rowNumber = firstRowNumber + index;
    const cellElements = cells.map((cell, column) =>
      formatCell(cell, `${String.fromCharCode(65 + column)}${rowNumber}`),
    );
    return `<row r="${rowNumber}">${cellElements.join('')}</row>`;
  });
  const sheet = `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
  return zipSync(
    mapValues({ ...STATIC_ENTRIES, 'xl/worksheets/sheet1.xml': sheet }, xml => strToU8(xml)),
    { level: 1 },
  );
}
