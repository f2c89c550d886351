import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components';

const NotFoundScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title="Pinnie" pageTitle={t('common.notFound')} narrow>
      <EmptyState
        icon="map-marker-question"
        title={t('common.notFound')}
        body={t('common.notFoundBody')}
        action={{ label: t('common.goHome'), to: '/play' }}
      />
    </Screen>
  );
};

export default NotFoundScreen;
