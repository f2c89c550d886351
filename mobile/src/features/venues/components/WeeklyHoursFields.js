import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { PillsField, Row, TimeField } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

/** The fields `fromTime` and `toTime`, under the path `prefix`. */
export const TimeRangeFields = ({ prefix = '', ...props }) => {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <TimeField grow name={`${prefix}fromTime`} label={t('venues.from')} {...props} />
      <TimeField grow name={`${prefix}toTime`} label={t('venues.until')} {...props} />
    </Row>
  );
};

/** The fields `weekdays`, `fromTime` and `toTime`, under the path `prefix`. */
const WeeklyHoursFields = ({ form, prefix = '', label, hint }) => {
  const format = useFormat();
  const options = range(7).map(weekday => ({ value: weekday, label: format.weekday(weekday) }));
  return (
    <>
      <PillsField multiple form={form} name={`${prefix}weekdays`} label={label} hint={hint} options={options} />
      <TimeRangeFields form={form} prefix={prefix} />
    </>
  );
};

export default WeeklyHoursFields;
