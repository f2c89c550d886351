import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components';

/** Tells someone who opened an invite link before signing in that the link is kept. */
const PendingInviteBanner = () => {
  const { t } = useTranslation();
  const hasPendingInvite = useSelector(state => Boolean(state.device.returnTo?.startsWith('/join/')));
  if (!hasPendingInvite) return null;
  return (
    <Banner tone="accent" icon="account-plus" title={t('teams.join.pending')} body={t('teams.join.pendingBody')} />
  );
};

export default PendingInviteBanner;
