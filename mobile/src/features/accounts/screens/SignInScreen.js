import { signInSchema } from '@pinnie/rules/accounts';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../api';
import { Button, FormError, Row, Stack, SubmitButton, TextField, useForm } from '../../../components';
import Entrance from '../components/Entrance';

const SignInScreen = () => {
  const { t } = useTranslation();
  const { session, SignInExtras } = useRuntime();
  const form = useForm(signInSchema, { email: '', password: '' }, values => session.enter('/auth/login', values));
  const below = (
    <>
      <Button kind="secondary" icon="account-plus-outline" label={t('accounts.createAccount')} to="/sign-up" />
      {SignInExtras && <SignInExtras />}
    </>
  );

  return (
    <Entrance title={t('accounts.signIn')} below={below}>
      <TextField form={form} name="email" kind="email" label={t('accounts.email')} />
      <TextField form={form} name="password" kind="password" label={t('accounts.password')} />
      <FormError form={form} />
      <Stack gap="sm">
        <SubmitButton form={form} label={t('accounts.signIn')} />
        <Button kind="secondary" icon="school-outline" label={t('accounts.withSchool')} to="/sso" />
        <Row wrap spread gap="none">
          <Button kind="quiet" label={t('accounts.forgot')} to="/forgot-password" />
          <Button kind="quiet" label={t('accounts.withCode')} to="/sign-in/code" />
        </Row>
      </Stack>
    </Entrance>
  );
};

export default SignInScreen;
