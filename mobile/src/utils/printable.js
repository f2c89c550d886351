import escape from 'lodash/escape';

const STYLE = `
  body { color: #000; background: #fff; font: 11pt sans-serif }
  section + section { break-before: page }
  h1 { margin: 0; font-size: 17pt } h2 { margin: 14pt 0 4pt; font-size: 12pt; break-after: avoid }
  table { width: 100%; border-collapse: collapse } tr { break-inside: avoid }
  th, td { height: 16pt; padding: 2pt 5pt; border: 1px solid #000; text-align: left }`;

const tag = (name, text) => `<${name}>${escape(String(text ?? ''))}</${name}>`;
const row = (name, cells) => `<tr>${cells.map(cell => tag(name, cell)).join('')}</tr>`;

const table = ({ caption, header, rows }) =>
  `${caption ? tag('h2', caption) : ''}<table><thead>${row('th', header)}</thead>${rows.map(cells => row('td', cells)).join('')}</table>`;

const page = ({ heading, note, tables }) =>
  `<section>${tag('h1', heading)}${tag('p', note)}${tables.map(table).join('')}</section>`;

/** Black-on-white HTML for `{ title, pages: [{ heading, note, tables: [{ caption, header, rows }] }] }`. */
export const toPrintable = ({ title, pages }) =>
  `<!doctype html><meta charset="utf-8">${tag('title', title)}<style>${STYLE}</style>${pages.map(page).join('')}`;
