import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Grid, List, Stack, Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { TABLE_FIELDS, formatField } from '../reportFields';

const getRowKey = row => row.key ?? row.name;

const FigureRow = ({ row, fields, isSelected }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="sm" style={styles.figureRow}>
      <Text variant="lead" tone={isSelected ? 'accent' : 'text'}>
        {row.name}
      </Text>
      <Grid columns={fields.length / 2} gap="sm">
        {fields.map(field => (
          <Stack key={field} gap="none">
            <Text variant="strong">{formatField(row, field, format)}</Text>
            <Text variant="caption" tone="muted">
              {t(`reports.fields.${field}`)}
            </Text>
          </Stack>
        ))}
      </Grid>
    </Stack>
  );
};

/** A sortable table on a desktop and a list on a phone. `selectedKey` highlights the row that a filter selects. */
const ReportTable = ({ table, rows, selectedKey }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const fields = TABLE_FIELDS[table];
  const isSelected = row => getRowKey(row) === selectedKey;

  if (!isWide) {
    return (
      <List>
        {rows.map(row => (
          <FigureRow key={getRowKey(row)} row={row} fields={fields} isSelected={isSelected(row)} />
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

const styles = StyleSheet.create({ figureRow: { padding: space.md } });

export default ReportTable;
