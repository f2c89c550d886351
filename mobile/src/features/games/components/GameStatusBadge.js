import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

export const STATUS_TONES = {
  scheduled: 'muted',
  in_progress: 'loss',
  final: 'win',
  forfeit: 'attention',
  cancelled: 'loss',
  postponed: 'attention',
};

const GameStatusBadge = ({ status }) => {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} dot={status === 'in_progress'} label={t(`rules.games.status.${status}`)} />;
};

export default GameStatusBadge;
