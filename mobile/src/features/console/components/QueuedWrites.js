import { useWaiting } from '../../../api';
import { IconDisc, List, ListRow, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

/** Lists the unsent outbox writes whose record starts with `record`. */
const QueuedWrites = ({ record, icon }) => {
  const format = useFormat();
  const writes = useWaiting(record).filter(write => write.state !== 'sent');
  if (!writes.length) return null;
  return (
    <List>
      {writes.map(write => (
        <ListRow
          key={write.key}
          start={<IconDisc icon={icon} tone="attention" />}
          title={write.label}
          subtitle={format.when(write.madeAt)}
          end={<WaitingBadge record={write.record} />}
          to="/outbox"
        />
      ))}
    </List>
  );
};

export default QueuedWrites;
