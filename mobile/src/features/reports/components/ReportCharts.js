import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Grid, Stack, Text } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import RankedBars from './RankedBars';
import SeasonChart from './SeasonChart';

const MAX_SPORT_BARS = 7;

const ReportCharts = ({ report, field }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const figure = t(`reports.fields.${field}`);
  return (
    <Grid columns={isWide ? 2 : 1}>
      <Card style={styles.seasonCard}>
        <Stack gap="xs">
          <Text variant="heading" level={2}>
            {t('reports.charts.seasons', { figure })}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`reports.definitions.${field}`)}
          </Text>
        </Stack>
        <SeasonChart seasons={report.seasons} field={field} />
      </Card>
      {report.sports.length > 0 && (
        <Card>
          <Text variant="heading" level={2}>
            {t('reports.charts.sports', { figure })}
          </Text>
          <RankedBars rows={report.sports} field={field} maxBarCount={MAX_SPORT_BARS} />
        </Card>
      )}
    </Grid>
  );
};

const styles = StyleSheet.create({ seasonCard: { justifyContent: 'space-between' } });

export default ReportCharts;
