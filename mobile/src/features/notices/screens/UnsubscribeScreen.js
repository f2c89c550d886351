import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../../api';
import { Banner, EmptyState, Screen } from '../../../components';
import { useParam } from '../../../navigation';

// Mail scanners open links, so the request is sent only when the button is pressed.
const UnsubscribeScreen = () => {
  const { t } = useTranslation();
  const request = useRequest();
  const [token] = useParam('token');
  const [isDone, setDone] = useState(false);
  const [errorMessage, setErrorMessage] = useState(token ? null : t('notices.unsubscribe.incompleteLink'));

  const unsubscribe = async () => {
    try {
      await request({ method: 'POST', url: '/unsubscribe', params: { token }, data: {} });
      setErrorMessage(null);
      setDone(true);
    } catch (error) {
      setErrorMessage(error.message);
    }
  };

  return (
    <Screen narrow eyebrow="Pinnie" title={t('notices.unsubscribe.title')}>
      {errorMessage && <Banner role="alert" tone="loss" title={errorMessage} />}
      {isDone ? (
        <EmptyState
          icon="check-bold"
          tone="win"
          title={t('notices.unsubscribe.done')}
          body={t('notices.unsubscribe.doneBody')}
          action={{ label: t('notices.unsubscribe.openApp'), kind: 'secondary', to: '/' }}
        />
      ) : (
        <EmptyState
          icon="email-off-outline"
          title={t('notices.unsubscribe.question')}
          body={t('notices.unsubscribe.consequence')}
          action={{ label: t('notices.unsubscribe.action'), disabled: !token, onPress: unsubscribe }}
        />
      )}
    </Screen>
  );
};

export default UnsubscribeScreen;
