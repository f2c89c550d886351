import { cancelClassSchema } from '@pinnie/rules/fitness';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, Text, TextField, ToggleField, useForm } from '../../../components';
import { cancelClass } from '../fitnessApi';

const CancelClassSheet = ({ fitnessClass, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const { title, bookedCount, waitlistCount, seriesId } = fitnessClass;
  const count = bookedCount + waitlistCount;
  const form = useForm(cancelClassSchema, { reason: '', includeLater: false }, async values => {
    await send(cancelClass(fitnessClass, values), { done: t('fitness.classCancelled') });
    onClose();
  });

  return (
    <FormSheet
      isDestructive
      form={form}
      title={t('fitness.cancelTitle', { title })}
      action={t('fitness.cancelClass')}
      onClose={onClose}
    >
      <Text tone="muted">{count ? t('fitness.cancelBody', { count }) : t('fitness.cancelBodyEmpty')}</Text>
      <TextField form={form} name="reason" label={t('fitness.fields.reason')} hint={t('fitness.reasonHint')} />
      {Boolean(seriesId) && (
        <ToggleField
          form={form}
          name="includeLater"
          label={t('fitness.cancelLater')}
          hint={t('fitness.cancelLaterHint')}
        />
      )}
    </FormSheet>
  );
};

export default CancelClassSheet;
