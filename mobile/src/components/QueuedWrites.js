import { useWaiting } from '../api/writes';
import { useFormat } from '../i18n/useFormat';
import IconDisc from './IconDisc';
import List from './List';
import ListRow from './ListRow';
import WaitingBadge from './WaitingBadge';

/** Lists the unsent writes whose record starts with `record`, for records that have no row until the server creates them. */
const QueuedWrites = ({ record, icon = 'clock-outline' }) => {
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
