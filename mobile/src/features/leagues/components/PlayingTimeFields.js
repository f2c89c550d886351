import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { PillsField, TimeField } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import FieldRow from './FieldRow';

/** The `nights`, `fromTime` and `toTime` fields, with names that start with `prefix`. */
const PlayingTimeFields = ({ form, prefix = '', areHoursOptional }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const timeProps = areHoursOptional && { clearable: true, placeholder: t('leagues.hints.anyTime') };
  return (
    <>
      <PillsField
        multiple
        form={form}
        name={`${prefix}nights`}
        label={t('leagues.fields.nights')}
        hint={t('leagues.hints.nights')}
        options={range(7).map(weekday => ({ value: weekday, label: format.weekday(weekday) }))}
      />
      <FieldRow minWidth={areHoursOptional ? 170 : 130}>
        <TimeField form={form} name={`${prefix}fromTime`} label={t('leagues.fields.fromTime')} {...timeProps} />
        <TimeField form={form} name={`${prefix}toTime`} label={t('leagues.fields.toTime')} {...timeProps} />
      </FieldRow>
    </>
  );
};

export default PlayingTimeFields;
