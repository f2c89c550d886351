import { BarChart } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { formatField } from '../reportFields';

const MAX_BARS = { wide: 7, narrow: 4 };

const SeasonChart = ({ seasons, field }) => {
  const format = useFormat();
  const { isCompact } = useLayout();
  const bars = seasons.slice(isCompact ? -MAX_BARS.narrow : -MAX_BARS.wide).map(season => ({
    label: season.name,
    value: season[field] ?? 0,
    text: formatField(season, field, format),
  }));
  return <BarChart bars={bars} height={isCompact ? 120 : 200} />;
};

export default SeasonChart;
