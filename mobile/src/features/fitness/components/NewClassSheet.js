import { MAX_WEEKS, listWeeklyStarts, newClassSchema } from '@pinnie/rules/fitness';
import { atLocal } from '@pinnie/rules/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, Row, SelectField, TextField, useForm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createClass } from '../fitnessApi';
import SessionFields from './SessionFields';

const NewClassSheet = ({ day, venues, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSend();
  const defaults = {
    title: '',
    startsAt: atLocal(day, '18:00', format.zone).toISOString(),
    minutes: 60,
    venue: '',
    capacity: 20,
    weekCount: 1,
  };
  const form = useForm(newClassSchema, defaults, async values => {
    await send(createClass(values), { done: t('fitness.created', { count: values.weekCount }) });
    onClose();
  });

  const [startsAt, weekCount] = useWatch({ control: form.control, name: ['startsAt', 'weekCount'] });
  const repeatOptions = listWeeklyStarts(startsAt, MAX_WEEKS, format.zone).map((lastStart, index) => ({
    value: index + 1,
    label: t('fitness.repeat', { count: index + 1 }),
    note: index > 0 && t('fitness.lastClass', { date: format.date(lastStart) }),
  }));

  return (
    <FormSheet form={form} title={t('fitness.newClass')} action={t('fitness.addClass')} onClose={onClose}>
      <SessionFields form={form} venues={venues} />
      <Row gap="md" align="flex-start">
        <TextField grow form={form} name="capacity" kind="number" label={t('fitness.fields.capacity')} />
        <SelectField
          grow
          form={form}
          name="weekCount"
          label={t('fitness.fields.weekCount')}
          hint={repeatOptions[weekCount - 1].note}
          options={repeatOptions}
        />
      </Row>
    </FormSheet>
  );
};

export default NewClassSheet;
