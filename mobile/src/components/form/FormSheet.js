import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Sheet from '../Sheet';
import FormError from './FormError';
import SubmitButton from './SubmitButton';
import { confirmDiscard } from './useLeaveGuard';

/** A form in a sheet, with its error and its `action` button. It asks before closing over unsaved text. */
const FormSheet = ({ form, action, isDestructive, onClose, children, ...props }) => {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const close = async () => (!isDirty || (await confirmDiscard())) && onClose();
  return (
    <Sheet
      onClose={close}
      footer={
        <SubmitButton form={form} kind={isDestructive ? 'danger' : 'primary'} label={action ?? t('common.save')} />
      }
      {...props}
    >
      {children}
      <FormError form={form} />
    </Sheet>
  );
};

export default FormSheet;
