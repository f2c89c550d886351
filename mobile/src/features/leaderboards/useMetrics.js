import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useSports } from '../sports/sportsApi';

/**
 * Returns the `metrics` by which players can be ranked, with the stats of `sportKey` if it is given, and the `metric`
 * whose `value` is `selectedValue`. A metric has the request `params`, and the labels and formatters of a `Ranking`.
 */
export function useMetrics(sportKey, selectedValue) {
  const { t } = useTranslation();
  const format = useFormat();
  const sports = useSports();

  const formatAverage = entry => format.number(entry.value / entry.gameCount, 1);
  const formatGameCount = entry => t('leaderboards.gameCount', { count: entry.gameCount });
  const defaults = {
    countLabel: t('leaderboards.metrics.games'),
    rateLabel: t('leaderboards.perGame'),
    formatValue: entry => format.number(entry.value),
    formatRate: formatAverage,
    formatDetail: entry => `${formatGameCount(entry)} · ${t('leaderboards.average', { value: formatAverage(entry) })}`,
  };
  const createMetric = (key, overrides) => ({
    ...defaults,
    value: key,
    label: t(`leaderboards.metrics.${key}`),
    params: { metric: key },
    ...overrides,
  });
  // Penalty stats, such as fouls and cards, have no leaderboard.
  const stats = sportKey ? sports.get(sportKey).stats.filter(stat => stat.fantasy >= 0) : [];

  const metrics = [
    createMetric('fantasy', { formatValue: entry => format.number(entry.value, 1) }),
    ...stats.map(stat => ({ ...defaults, value: `stat-${stat.key}`, label: stat.name, params: { stat: stat.key } })),
    createMetric('wins', {
      rateLabel: t('leaderboards.winRate'),
      formatRate: entry => format.percent(entry.value / entry.gameCount),
      formatDetail: formatGameCount,
    }),
    createMetric('games', { countLabel: null, rateLabel: null, formatDetail: () => null }),
  ];
  return { metrics, metric: metrics.find(({ value }) => value === selectedValue) ?? metrics[0] };
}
