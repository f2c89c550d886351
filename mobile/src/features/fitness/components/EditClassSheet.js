import { classChangeSchema, getMinutes } from '@pinnie/rules/fitness';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, Text, TextField, ToggleField, useForm } from '../../../components';
import { updateClass } from '../fitnessApi';
import SessionFields from './SessionFields';

const EditClassSheet = ({ fitnessClass, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const { title, startsAt, venue, capacity, seriesId } = fitnessClass;
  const defaults = { title, startsAt, venue, capacity, minutes: getMinutes(fitnessClass), includeLater: false };
  const form = useForm(classChangeSchema, defaults, async values => {
    await send(updateClass(fitnessClass, values), { done: t('common.saved') });
    onClose();
  });

  return (
    <FormSheet form={form} title={t('fitness.editClass')} onClose={onClose}>
      <SessionFields form={form} venues={[]} />
      <TextField form={form} name="capacity" kind="number" label={t('fitness.fields.capacity')} />
      {Boolean(seriesId) && <ToggleField form={form} name="includeLater" label={t('fitness.editLater')} />}
      <Text variant="caption" tone="muted">
        {t('fitness.editNote')}
      </Text>
    </FormSheet>
  );
};

export default EditClassSheet;
