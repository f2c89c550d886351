import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { EmptyState, Screen } from '../../../components';
import ShareCardButton from '../../sharing/components/ShareCardButton';
import { useCard } from '../cardsApi';
import PlayerProfile from '../components/PlayerProfile';

const PlayerCardScreen = ({ route }) => {
  const { t } = useTranslation();
  const read = useCard(route.params.id);
  const isOwn = read.data?.userId === useMe().id;
  return (
    <Screen
      title={t('cards.title')}
      pageTitle={read.data?.displayName}
      icons={isOwn && <ShareCardButton card={read.data} />}
    >
      {read.error?.status === 403 ? (
        <EmptyState icon="lock-outline" tone="muted" title={t('cards.private')} body={read.error.message} />
      ) : (
        <PlayerProfile read={read} />
      )}
    </Screen>
  );
};

export default PlayerCardScreen;
