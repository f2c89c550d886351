import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { IconButton, Screen, WaitingBadge } from '../../../components';
import InboxBell from '../../notices/components/InboxBell';
import ShareCardButton from '../../sharing/components/ShareCardButton';
import { useCard } from '../cardsApi';
import PlayerProfile from '../components/PlayerProfile';

const MeScreen = () => {
  const { t } = useTranslation();
  const read = useCard(useMe().id);
  const icons = (
    <>
      {read.data && <ShareCardButton card={read.data} />}
      <IconButton icon="cog-outline" label={t('common.menu.settings')} to="/settings" />
      <InboxBell />
    </>
  );
  return (
    <Screen large title={t('common.menu.me')} badge={<WaitingBadge record="me" />} icons={icons}>
      <PlayerProfile read={read} />
    </Screen>
  );
};

export default MeScreen;
