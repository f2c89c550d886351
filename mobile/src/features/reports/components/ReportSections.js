import { useTranslation } from 'react-i18next';
import { Card, Columns, Section, Text } from '../../../components';
import ExportButton from '../../console/components/ExportButton';
import { useReportExport } from '../reportsApi';
import RankedBars from './RankedBars';
import ReportTable from './ReportTable';

const MAX_VENUE_BARS = 10;

const TableSection = ({ table, filters, children }) => {
  const { t } = useTranslation();
  const exportTable = useReportExport(filters);
  const title = t(`reports.tables.${table}`);
  const exportButton = (
    <ExportButton accessibilityLabel={`${t('common.exportCsv')}: ${title}`} onPress={() => exportTable(table)} />
  );
  return (
    <Section title={title} aside={exportButton}>
      {children}
    </Section>
  );
};

const ReportSections = ({ report, filters, field }) => {
  const { t } = useTranslation();
  const venueChart = (
    <Card>
      <Text variant="label" tone="muted">
        {t('reports.fields.hours')}
      </Text>
      <RankedBars rows={report.venues} field="hours" maxBarCount={MAX_VENUE_BARS} />
    </Card>
  );
  return (
    <>
      <TableSection table="seasons" filters={filters}>
        <ReportTable
          table="seasons"
          rows={[...report.seasons].reverse()}
          summaryField={field}
          selectedKey={filters.season}
        />
      </TableSection>
      {report.sports.length > 0 && (
        <TableSection table="sports" filters={filters}>
          <ReportTable table="sports" rows={report.sports} summaryField={field} selectedKey={filters.sport} />
        </TableSection>
      )}
      {report.venues.length > 0 && (
        <TableSection table="venues" filters={filters}>
          <Columns side={venueChart} sideWidth="36%" sideFirst>
            <ReportTable table="venues" rows={report.venues} summaryField="gameCount" />
          </Columns>
        </TableSection>
      )}
    </>
  );
};

export default ReportSections;
