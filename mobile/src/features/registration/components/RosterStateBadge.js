import { useTranslation } from 'react-i18next';
import { Badge, Icon } from '../../../components';

const STATE_TONES = { short: 'attention', eligible: 'info', confirmed: 'win', withdrawn: 'muted' };

const STATE_ICONS = {
  short: 'alert-circle',
  eligible: 'check-circle-outline',
  confirmed: 'check-circle',
  withdrawn: 'cancel',
};

/** The badge's compact form, for a row whose text already names the state. */
export const RosterStateIcon = ({ state }) => <Icon name={STATE_ICONS[state]} tone={STATE_TONES[state]} size={16} />;

const RosterStateBadge = ({ state }) => {
  const { t } = useTranslation();
  return <Badge tone={STATE_TONES[state]} label={t(`registration.states.${state}`)} />;
};

export default RosterStateBadge;
