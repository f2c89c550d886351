import { FANTASY_METRIC } from '@pinnie/rules/stats';
import { useTranslation } from 'react-i18next';
import { Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { getMetricName } from '../cardText';

const PODIUM_SIZE = 3;

const MetricTable = ({ sport, metrics }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const formatValue = (metric, value) => format.number(value, metric.key === FANTASY_METRIC ? 1 : 0);
  const createColumn = (key, render) => ({ key, title: t(`cards.columns.${key}`), align: 'right', render });
  const columns = [
    {
      key: 'name',
      title: t('cards.stat'),
      flex: 2,
      render: ({ key }) => <Text variant="strong">{getMetricName(sport, key)}</Text>,
    },
    createColumn('total', metric => formatValue(metric, metric.total)),
    createColumn('average', metric => format.number(metric.average, 1)),
    createColumn('high', metric => formatValue(metric, metric.high?.value)),
    createColumn('rank', ({ rank }) => (
      <Text variant="strong" tone={rank && rank <= PODIUM_SIZE ? 'accent' : 'muted'}>
        {rank ? format.ordinal(rank) : '–'}
      </Text>
    )),
  ];
  return <Table label={t('cards.tabs.stats')} columns={columns} rows={metrics} keyOf={metric => metric.key} />;
};

export default MetricTable;
