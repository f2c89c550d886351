import { useTranslation } from 'react-i18next';
import { List, ListRow, Table } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { TABLE_FIELDS, formatField } from '../reportFields';

const getRowKey = row => row.key ?? row.name;

/** A sortable table on a desktop and a list on a phone. `selectedKey` highlights the row that a filter selects. */
const ReportTable = ({ table, rows, selectedKey }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const fields = TABLE_FIELDS[table];
  const isSelected = row => getRowKey(row) === selectedKey;

  if (!isWide) {
    const formatSummary = row =>
      fields.map(field => `${t(`reports.fields.${field}`)}\u00a0${formatField(row, field, format)}`).join(' · ');
    return (
      <List>
        {rows.map(row => (
          <ListRow key={getRowKey(row)} title={row.name} subtitle={formatSummary(row)} highlight={isSelected(row)} />
        ))}
      </List>
    );
  }

  const columns = [
    { key: 'name', title: t(`reports.names.${table}`), flex: 1.3 },
    ...fields.map(field => ({
      key: field,
      title: t(`reports.fields.${field}`),
      align: 'right',
      render: row => formatField(row, field, format),
      sortBy: row => row[field] ?? 0,
    })),
  ];
  return (
    <Table label={t(`reports.tables.${table}`)} columns={columns} rows={rows} keyOf={getRowKey} isMine={isSelected} />
  );
};

export default ReportTable;
