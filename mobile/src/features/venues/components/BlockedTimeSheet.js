import { blockedTimeSchema } from '@pinnie/rules/venues';
import range from 'lodash/range';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormSheet, Pills, PillsField, Text, useForm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { TimeRangeFields } from './WeeklyHoursFields';

const INITIAL_VALUES = { weekday: 1, date: null, fromTime: null, toTime: null };

const BlockedTimeSheet = ({ onSave, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm(blockedTimeSchema, INITIAL_VALUES, async item => {
    await onSave(item);
    onClose();
  });
  const isWeekly = useWatch({ control: form.control, name: 'weekday' }) !== null;

  function setWeekly(shouldRepeat) {
    form.setValue('weekday', shouldRepeat ? INITIAL_VALUES.weekday : null);
    form.setValue('date', null);
  }

  const repeatOptions = [
    { value: true, label: t('venues.blocked.weekly') },
    { value: false, label: t('venues.blocked.once') },
  ];
  const weekdayOptions = range(7).map(weekday => ({ value: weekday, label: format.weekday(weekday) }));

  return (
    <FormSheet form={form} title={t('venues.blocked.add')} onClose={onClose}>
      <Pills wrap label={t('venues.blocked.repeats')} options={repeatOptions} value={isWeekly} onChange={setWeekly} />
      {isWeekly ? (
        <PillsField form={form} name="weekday" label={t('venues.blocked.day')} options={weekdayOptions} />
      ) : (
        <DateField form={form} name="date" label={t('venues.blocked.date')} />
      )}
      <TimeRangeFields clearable form={form} placeholder={t('venues.anyTime')} />
      <Text variant="caption" tone="muted">
        {t('venues.blocked.timesHint')}
      </Text>
    </FormSheet>
  );
};

export default BlockedTimeSheet;
