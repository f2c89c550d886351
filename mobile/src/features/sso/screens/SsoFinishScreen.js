import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../api';
import { Banner, Button, Spinner } from '../../../components';
import { go, goBack } from '../../../navigation';
import Entrance from '../../accounts/components/Entrance';
import { finishSso } from '../ssoApi';

const SsoFinishScreen = ({ route }) => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [error, setError] = useState(null);
  const { state, code, iss } = route.params ?? {};

  useEffect(() => {
    setError(null);
    finishSso(runtime, { state, code, iss }).catch(setError);
  }, [runtime, state, code, iss]);

  if (!error) {
    return (
      <Entrance title={t('sso.finishing')}>
        <Spinner />
      </Entrance>
    );
  }
  return (
    <Entrance title={t('sso.failed')} below={<Button kind="quiet" label={t('sso.useEmail')} onPress={goBack} />}>
      <Banner role="alert" tone="loss" title={error.message} />
      <Button label={t('sso.tryAgain')} onPress={() => go('/sso', { replace: true })} />
    </Entrance>
  );
};

export default SsoFinishScreen;
