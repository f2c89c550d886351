import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useUnreadCount } from '../noticesApi';

const InboxBell = () => {
  const { t } = useTranslation();
  return <IconButton icon="bell-outline" label={t('common.menu.inbox')} to="/inbox" count={useUnreadCount()} />;
};

export default InboxBell;
