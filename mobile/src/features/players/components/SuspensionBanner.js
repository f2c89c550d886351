import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useOwnDiscipline } from '../playersApi';
import { formatActiveSuspension } from '../suspensionText';

const SuspensionBanner = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { suspension, ejection } = useOwnDiscipline().data ?? {};
  if (!suspension && !ejection) return null;

  const { reason } = suspension ?? ejection;
  return (
    <Banner
      tone={suspension ? 'loss' : 'attention'}
      icon="account-cancel"
      title={suspension ? formatActiveSuspension(suspension, format) : t('players.ownEjection')}
      body={[reason, t('players.ownDisciplineNote')].filter(Boolean).join('\n')}
    />
  );
};

export default SuspensionBanner;
