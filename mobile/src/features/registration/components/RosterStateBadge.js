import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const STATE_TONES = { short: 'attention', eligible: 'info', confirmed: 'win', withdrawn: 'muted' };

const RosterStateBadge = ({ state }) => {
  const { t } = useTranslation();
  return <Badge tone={STATE_TONES[state]} label={t(`registration.states.${state}`)} />;
};

export default RosterStateBadge;
