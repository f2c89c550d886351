import { proofSchema } from '@pinnie/rules/accounts';
import { useTranslation } from 'react-i18next';
import { useMe, useRequest } from '../../../api';
import { Button, FormSheet, Text, TextField, toast, useForm } from '../../../components';
import { useUserRequest } from '../accountsApi';

export const proofCodeRequest = { method: 'POST', url: '/me/email/code' };

/** Takes the code that proves my address. Send `proofCodeRequest` before opening it. */
const ProveAddressSheet = ({ onProved, onClose }) => {
  const { t } = useTranslation();
  const [me, request, userRequest] = [useMe(), useRequest(), useUserRequest()];
  const form = useForm(proofSchema, { code: '' }, async data => {
    await userRequest({ method: 'POST', url: '/me/email/proof', data });
    await onProved();
  });
  return (
    <FormSheet form={form} title={t('accounts.proveTitle')} action={t('accounts.confirm')} onClose={onClose}>
      <Text tone="muted">{t('accounts.proveNote', { email: me.email })}</Text>
      <TextField form={form} name="code" kind="code" label={t('accounts.code')} inputMode="numeric" />
      <Button
        kind="quiet"
        label={t('accounts.sendAnother')}
        onPress={() => request(proofCodeRequest).then(() => toast(t('accounts.codeSent')))}
      />
    </FormSheet>
  );
};

export default ProveAddressSheet;
