import { signUpFormSchema } from '@pinnie/rules/accounts';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../api';
import { Button, FormError, PillsField, SubmitButton, TextField, useForm } from '../../../components';
import { goBack } from '../../../navigation';
import Entrance from '../components/Entrance';

const SignUpScreen = () => {
  const { t, i18n } = useTranslation();
  const { session } = useRuntime();
  const form = useForm(signUpFormSchema, { displayName: '', email: '', password: '', emailOptIn: null }, values =>
    session.enter('/auth/signup', { ...values, language: i18n.language }),
  );
  const answers = [
    { value: true, label: t('accounts.emailYes') },
    { value: false, label: t('accounts.emailNo') },
  ];

  return (
    <Entrance
      title={t('accounts.createAccount')}
      below={<Button kind="quiet" label={t('accounts.haveAccount')} onPress={goBack} />}
    >
      <TextField
        form={form}
        name="displayName"
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        label={t('accounts.name')}
      />
      <TextField form={form} name="email" kind="email" label={t('accounts.email')} hint={t('accounts.emailHint')} />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('accounts.password')}
        hint={t('accounts.passwordHint')}
      />
      <PillsField
        form={form}
        name="emailOptIn"
        label={t('accounts.emailQuestion')}
        hint={t('accounts.emailWhy')}
        options={answers}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('accounts.signUp')} />
    </Entrance>
  );
};

export default SignUpScreen;
