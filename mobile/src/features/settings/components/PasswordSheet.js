import { passwordChangeSchema } from '@pinnie/rules/accounts';
import { useTranslation } from 'react-i18next';
import { FormSheet, Text, TextField, toast, useForm } from '../../../components';
import { useUserRequest } from '../../accounts/accountsApi';

const PasswordSheet = ({ hasPassword, onClose }) => {
  const { t } = useTranslation();
  const userRequest = useUserRequest();
  const form = useForm(passwordChangeSchema, { currentPassword: '', password: '' }, async data => {
    await userRequest({ method: 'PUT', url: '/me/password', data });
    toast(t('settings.passwordSaved'));
    onClose();
  });
  return (
    <FormSheet
      form={form}
      title={t(hasPassword ? 'settings.changePassword' : 'settings.setPassword')}
      onClose={onClose}
    >
      <Text tone="muted">{t('settings.passwordNote')}</Text>
      {hasPassword && (
        <TextField form={form} name="currentPassword" kind="password" label={t('settings.currentPassword')} />
      )}
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('accounts.newPassword')}
        hint={t('accounts.passwordHint')}
      />
    </FormSheet>
  );
};

export default PasswordSheet;
