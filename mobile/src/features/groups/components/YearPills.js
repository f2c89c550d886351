import { formatCupYear } from '@pinnie/rules/groups';
import { useTranslation } from 'react-i18next';
import { Pills } from '../../../components';

/** Renders nothing unless there is more than one of `years`. `onChange` receives the year as a URL parameter string. */
const YearPills = ({ years, value, onChange }) => {
  const { t } = useTranslation();
  const options = years.map(year => ({ value: String(year), label: formatCupYear(year) }));
  return (
    years.length > 1 && <Pills label={t('groups.year')} options={options} value={String(value)} onChange={onChange} />
  );
};

export default YearPills;
