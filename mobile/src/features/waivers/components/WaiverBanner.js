import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useWaiverStatus } from '../waiversApi';

const WaiverBanner = () => {
  const { t } = useTranslation();
  const { data, isAccepted } = useWaiverStatus();
  if (!data?.waiver || isAccepted) return null;
  return <Banner icon="file-sign" title={t('waivers.bannerTitle')} body={t('waivers.bannerBody')} to="/waiver" />;
};

export default WaiverBanner;
