import { useWaiting } from '../api/writes';
import List from './List';
import ListRow from './ListRow';
import WaitingBadge from './WaitingBadge';

/** Lists the unsent writes to `record` by label, for records that have no row until the server creates them. */
const QueuedWrites = ({ record }) => {
  const writes = useWaiting(record).filter(({ state }) => state !== 'sent');
  return (
    writes.length > 0 && (
      <List>
        {writes.map(write => (
          <ListRow key={write.key} title={write.label} end={<WaitingBadge record={write.record} />} />
        ))}
      </List>
    )
  );
};

export default QueuedWrites;
