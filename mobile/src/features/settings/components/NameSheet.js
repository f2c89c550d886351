import { displayNameSchema } from '@pinnie/rules/accounts';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, TextField, useForm } from '../../../components';
import { updateProfile } from '../../accounts/accountsApi';

const NameSheet = ({ displayName, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const form = useForm(displayNameSchema, { displayName }, async values => {
    await send(updateProfile(values), { done: t('common.saved') });
    onClose();
  });
  return (
    <FormSheet form={form} title={t('settings.changeName')} onClose={onClose}>
      <TextField
        form={form}
        name="displayName"
        autoComplete="name"
        autoCapitalize="words"
        label={t('accounts.name')}
        hint={t('settings.nameHint')}
      />
    </FormSheet>
  );
};

export default NameSheet;
