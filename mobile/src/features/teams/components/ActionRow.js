import { IconDisc, ListRow } from '../../../components';

const ActionRow = ({ icon, tone = 'muted', title, ...props }) => (
  <ListRow start={<IconDisc icon={icon} tone={tone} />} title={title} label={title} {...props} />
);

export default ActionRow;
