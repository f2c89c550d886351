import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, List, ListRow, Row, Stack, Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { TABLE_FIELDS, formatField } from '../reportFields';

const getRowKey = row => row.key ?? row.name;

const ExpandableRow = ({ row, fields, summaryField, isSelected }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExpanded, setExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={row.name}
        subtitle={`${t(`reports.fields.${summaryField}`)}: ${formatField(row, summaryField, format)}`}
        highlight={isSelected}
        aria-expanded={isExpanded}
        end={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Stack gap="sm" style={styles.details}>
          {fields.map(field => (
            <Row key={field} spread>
              <Text tone="muted">{t(`reports.fields.${field}`)}</Text>
              <Text variant="strong">{formatField(row, field, format)}</Text>
            </Row>
          ))}
        </Stack>
      )}
    </>
  );
};

/**
 * A sortable table. On a phone, each row shows `summaryField` and expands to all fields.
 * `selectedKey` highlights the row that a filter selects.
 */
const ReportTable = ({ table, rows, summaryField, selectedKey }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayout();
  const fields = TABLE_FIELDS[table];
  const isSelected = row => getRowKey(row) === selectedKey;

  if (isCompact) {
    return (
      <List>
        {rows.map(row => (
          <ExpandableRow
            key={getRowKey(row)}
            row={row}
            fields={fields}
            summaryField={summaryField}
            isSelected={isSelected(row)}
          />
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

const styles = StyleSheet.create({ details: { padding: space.lg, paddingTop: space.sm } });

export default ReportTable;
