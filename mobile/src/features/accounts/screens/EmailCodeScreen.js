import { codeRequestSchema, codeSignInSchema, resetSchema } from '@pinnie/rules/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest, useRuntime } from '../../../api';
import { Button, FormError, SubmitButton, TextField, useForm } from '../../../components';
import Entrance from '../components/Entrance';

const AddressStep = ({ title, onNext }) => {
  const { t } = useTranslation();
  const request = useRequest();
  const form = useForm(codeRequestSchema, { email: '' }, async data => {
    await request({ method: 'POST', url: '/auth/code', data });
    onNext(data.email);
  });
  const skipSending = form.handleSubmit(({ email }) => onNext(email));
  return (
    <Entrance title={title} note={t('accounts.askCodeNote')}>
      <TextField form={form} name="email" kind="email" label={t('accounts.email')} />
      <FormError form={form} />
      <SubmitButton form={form} label={t('accounts.sendCode')} />
      <Button kind="quiet" label={t('accounts.haveCode')} onPress={skipSending} />
    </Entrance>
  );
};

const CodeStep = ({ title, email, setsPassword, onRestart }) => {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const form = useForm(setsPassword ? resetSchema : codeSignInSchema, { email, code: '', password: '' }, values =>
    session.enter(setsPassword ? '/auth/reset' : '/auth/code/login', values),
  );
  return (
    <Entrance title={title} note={t('accounts.enterCodeNote', { email })}>
      <TextField form={form} name="code" kind="code" label={t('accounts.code')} autoFocus />
      {setsPassword && (
        <TextField
          form={form}
          name="password"
          kind="newPassword"
          label={t('accounts.newPassword')}
          hint={t('accounts.passwordHint')}
        />
      )}
      <FormError form={form} />
      <SubmitButton form={form} label={t(setsPassword ? 'accounts.setPassword' : 'accounts.signIn')} />
      <Button kind="quiet" label={t('accounts.sendAnother')} onPress={onRestart} />
    </Entrance>
  );
};

/** Signing in by a mailed code, which on "Forgot password" also sets a new one. */
const EmailCodeScreen = ({ route }) => {
  const { t } = useTranslation();
  const [email, setEmail] = useState(null);
  const setsPassword = route.name === 'ForgotPassword';
  const title = t(setsPassword ? 'accounts.forgot' : 'accounts.codeTitle');
  return email ? (
    <CodeStep title={title} email={email} setsPassword={setsPassword} onRestart={() => setEmail(null)} />
  ) : (
    <AddressStep title={title} onNext={setEmail} />
  );
};

export default EmailCodeScreen;
