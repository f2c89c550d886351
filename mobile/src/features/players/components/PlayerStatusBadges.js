import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../components';

const STATUS_TONES = { isSuspended: 'loss', hasPendingEjection: 'attention', needsWaiver: 'info' };

const PlayerStatusBadges = ({ player }) => {
  const { t } = useTranslation();
  const statuses = Object.keys(STATUS_TONES).filter(status => player[status]);
  if (statuses.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {statuses.map(status => (
        <Badge key={status} tone={STATUS_TONES[status]} label={t(`players.statuses.${status}`)} />
      ))}
    </Row>
  );
};

export default PlayerStatusBadges;
