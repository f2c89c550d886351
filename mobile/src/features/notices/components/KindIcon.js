import { ALERT_KINDS } from '@pinnie/rules/notices';
import { IconDisc } from '../../../components';

const KIND_TONES = {
  cancellation: 'loss',
  change: 'attention',
  shortTeam: 'attention',
  concession: 'attention',
  announcement: 'accent',
  award: 'accent',
  result: 'win',
  waitlist: 'win',
};

const KindIcon = ({ kind, size }) => (
  <IconDisc icon={ALERT_KINDS[kind]?.icon ?? 'bell'} tone={KIND_TONES[kind] ?? 'info'} size={size} />
);

export default KindIcon;
