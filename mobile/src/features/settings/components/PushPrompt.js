import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useRuntime } from '../../../api';
import { Banner, Button, toast } from '../../../components';

/** Prompts for the notification permission until it is granted, or with `hidesWhenDenied`, until it is answered. */
const PushPrompt = ({ hidesWhenDenied }) => {
  const { t } = useTranslation();
  const { push } = useRuntime();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () => push.permissionState().then(setPermission);
    readPermission();
    // The permission can change in the system settings while the app is in the background.
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [push]);

  async function requestPermission() {
    const result = await push.requestPermission();
    setPermission(result);
    if (result !== 'prompt') toast(t(`settings.push.result.${result}`));
  }

  if (!permission || permission === 'granted' || (hidesWhenDenied && permission === 'denied')) return null;
  return (
    <Banner icon="bell-off-outline" title={t('settings.push.title')} body={t(`settings.push.body.${permission}`)}>
      <Button label={t('settings.push.enable')} onPress={requestPermission} />
    </Banner>
  );
};

export default PushPrompt;
