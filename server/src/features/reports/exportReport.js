import round from 'lodash/round.js';
import { csvFile } from '../../platform/csv.js';
import { buildReport } from './buildReport.js';

const FIGURE_FIELDS = [
  'participantCount',
  'participationCount',
  'returningCount',
  'returningRate',
  'teamCount',
  'gameCount',
  'forfeitCount',
  'forfeitRate',
];

const TABLE_FIELDS = {
  seasons: FIGURE_FIELDS,
  sports: FIGURE_FIELDS,
  venues: ['gameCount', 'hours', 'forfeitCount', 'cancelledCount'],
};

// A rate is written as a plain percentage number, so that a spreadsheet can chart it.
const formatCell = (field, value) => (field.endsWith('Rate') && value !== null ? round(value * 100, 1) : value);

export async function exportReport(ctx, { table, ...filters }) {
  const report = await buildReport(ctx, filters);
  const fields = TABLE_FIELDS[table];
  return csvFile(
    `pinnie-${table}`,
    [table, ...fields].map(column => ctx.t(`reports.columns.${column}`)),
    report[table].map(row => [row.name, ...fields.map(field => formatCell(field, row[field]))]),
  );
}
