import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const STATUS_TONES = { queued: 'info', sent: 'win', failed: 'loss' };

const NoticeStatusBadge = ({ status }) => {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`notices.status.${status}`)} />;
};

export default NoticeStatusBadge;
