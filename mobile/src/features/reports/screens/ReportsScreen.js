import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../api';
import { EmptyState, Loaded, Screen, Select } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import { printDocument } from '../../../services/print';
import { useLayout } from '../../../theme/useLayout';
import HeaderButton from '../../console/components/HeaderButton';
import ReportCharts from '../components/ReportCharts';
import ReportFigures from '../components/ReportFigures';
import ReportSections from '../components/ReportSections';
import { FIGURE_FIELDS, buildPrintout } from '../reportFields';
import { useReport } from '../reportsApi';

const FilterSelect = ({ label, allLabel, options, value = '', onChange }) => {
  const { isWide } = useLayout();
  return (
    <View style={isWide ? styles.wideFilter : styles.filter}>
      <Select label={label} options={[{ value: '', label: allLabel }, ...options]} value={value} onChange={onChange} />
    </View>
  );
};

const ReportsScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const { school } = useMe();
  const [season, setSeason] = useParam('season');
  const [sport, setSport] = useParam('sport');
  const [chartParam, setChartField] = useParam('chart');
  const chartField = FIGURE_FIELDS.includes(chartParam) ? chartParam : FIGURE_FIELDS[0];
  const filters = { season, sport };
  const report = useReport(filters);
  const { seasonOptions = [], sportOptions = [] } = report.data ?? {};

  const printReport = () => {
    const sportName = sportOptions.find(({ key }) => key === sport)?.name;
    const note = `${season ?? t('reports.allSeasons')} · ${sportName ?? t('reports.allSports')}`;
    return printDocument(
      buildPrintout(report.data, { heading: t('reports.printTitle', { school: school.name }), note }, t, format),
    );
  };
  const printButton = (
    <HeaderButton icon="printer-outline" label={t('common.print')} disabled={report.isFetching} onPress={printReport} />
  );
  const actions = (
    <>
      <FilterSelect
        label={t('reports.names.seasons')}
        allLabel={t('reports.allSeasons')}
        options={seasonOptions.map(name => ({ value: name, label: name })).reverse()}
        value={season}
        onChange={setSeason}
      />
      <FilterSelect
        label={t('reports.names.sports')}
        allLabel={t('reports.allSports')}
        options={sportOptions.map(({ key, name }) => ({ value: key, label: name }))}
        value={sport}
        onChange={setSport}
      />
      {isWide && printButton}
    </>
  );
  const hasSeasons = seasonOptions.length > 0;

  return (
    <Screen
      title={t('common.menu.reports')}
      subtitle={t('reports.subtitle')}
      actions={hasSeasons && actions}
      icons={hasSeasons && !isWide && printButton}
    >
      <Loaded read={report}>
        {data =>
          hasSeasons ? (
            <>
              <ReportFigures report={data} season={season} selectedField={chartField} onSelect={setChartField} />
              <ReportCharts report={data} field={chartField} />
              <ReportSections report={data} filters={filters} field={chartField} />
            </>
          ) : (
            <EmptyState
              icon="chart-bar"
              title={t('reports.empty')}
              body={t('reports.emptyBody')}
              action={{ label: t('reports.createLeague'), to: '/admin/leagues/new' }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
};

const styles = StyleSheet.create({ filter: { flex: 1 }, wideFilter: { width: 210 } });

export default ReportsScreen;
