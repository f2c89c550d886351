import { BarChart } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { formatField } from '../reportFields';

const MAX_BARS = { wide: 7, narrow: 4 };

const SeasonChart = ({ seasons, field }) => {
  const format = useFormat();
  const { isWide } = useLayout();
  const bars = seasons.slice(isWide ? -MAX_BARS.wide : -MAX_BARS.narrow).map(season => ({
    label: season.name,
    value: season[field] ?? 0,
    text: formatField(season, field, format),
  }));
  return <BarChart bars={bars} height={isWide ? 200 : 120} />;
};

export default SeasonChart;
