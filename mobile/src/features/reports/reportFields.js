export const FIGURE_FIELDS = [
  'participantCount',
  'participationCount',
  'teamCount',
  'gameCount',
  'forfeitRate',
  'returningRate',
];

export const TABLE_FIELDS = {
  seasons: FIGURE_FIELDS,
  sports: FIGURE_FIELDS,
  venues: ['hours', 'gameCount', 'forfeitCount', 'cancelledCount'],
};

export function formatField(row, field, format) {
  const value = row[field];
  if (field.endsWith('Rate')) return format.percent(value, 1);
  return format.number(value, Number.isInteger(value) ? 0 : 1);
}

/** The document that `printDocument` takes, with the totals and every table of `report`. */
export function buildPrintout(report, { heading, note }, t, format) {
  const buildTable = (caption, firstHeader, rows, fields) => ({
    caption,
    header: [firstHeader, ...fields.map(field => t(`reports.fields.${field}`))],
    rows: rows.map(row => [row.name, ...fields.map(field => formatField(row, field, format))]),
  });
  const tables = [
    buildTable(t('reports.totals'), '', [{ ...report.totals, name: note }], FIGURE_FIELDS),
    ...Object.entries(TABLE_FIELDS).map(([table, fields]) =>
      buildTable(t(`reports.tables.${table}`), t(`reports.names.${table}`), report[table], fields),
    ),
  ];
  return { title: heading, pages: [{ heading, note, tables }] };
}
