import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const TONES = { requested: 'info', member: 'win', officer: 'accent' };

const MembershipBadge = ({ state }) => {
  const { t } = useTranslation();
  return Boolean(state) && <Badge tone={TONES[state]} label={t(`clubs.states.${state}`)} />;
};

export default MembershipBadge;
