import { useTranslation } from 'react-i18next';
import { Button, Card, Columns, Pills, Section, Text } from '../../../components';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import { FIGURE_FIELDS } from '../reportFields';
import { useReportExport } from '../reportsApi';
import RankedBars from './RankedBars';
import ReportTable from './ReportTable';
import SeasonChart from './SeasonChart';

const SIDE_BY_SIDE_MIN_WIDTH = 1400;

const ChartCard = ({ field, children }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="label" tone="muted">
        {t(`reports.fields.${field}`)}
      </Text>
      {children}
    </Card>
  );
};

const TableSection = ({ table, filters, children }) => {
  const { t } = useTranslation();
  const exportTable = useReportExport(filters);
  const title = t(`reports.tables.${table}`);
  const exportButton = (
    <Button
      kind="quiet"
      icon="download"
      label={t('common.exportCsv')}
      accessibilityLabel={`${t('common.exportCsv')}: ${title}`}
      onPress={() => exportTable(table)}
    />
  );
  return (
    <Section title={title} aside={exportButton}>
      {children}
    </Section>
  );
};

const RankedSection = ({ table, rows, field, filters, selectedKey }) => {
  const isSideBySide = useLayout().width >= SIDE_BY_SIDE_MIN_WIDTH;
  if (!rows.length) return null;
  const reportTable = <ReportTable table={table} rows={rows} selectedKey={selectedKey} />;
  const chart = (
    <ChartCard field={field}>
      <RankedBars rows={rows} field={field} />
    </ChartCard>
  );
  return (
    <TableSection table={table} filters={filters}>
      {isSideBySide ? (
        <Columns side={chart} sideWidth="28%" sideFirst>
          {reportTable}
        </Columns>
      ) : (
        <>
          {chart}
          {reportTable}
        </>
      )}
    </TableSection>
  );
};

const ReportSections = ({ report, filters }) => {
  const { t } = useTranslation();
  const [chartParam, setChartParam] = useParam('chart');
  const field = FIGURE_FIELDS.includes(chartParam) ? chartParam : FIGURE_FIELDS[0];
  return (
    <>
      <TableSection table="seasons" filters={filters}>
        <Pills
          label={t('reports.chartField')}
          options={FIGURE_FIELDS.map(value => ({ value, label: t(`reports.fields.${value}`) }))}
          value={field}
          onChange={setChartParam}
        />
        <ChartCard field={field}>
          <SeasonChart seasons={report.seasons} field={field} />
        </ChartCard>
        <ReportTable table="seasons" rows={[...report.seasons].reverse()} selectedKey={filters.season} />
      </TableSection>
      <RankedSection table="sports" rows={report.sports} field={field} filters={filters} selectedKey={filters.sport} />
      <RankedSection table="venues" rows={report.venues} field="hours" filters={filters} />
    </>
  );
};

export default ReportSections;
