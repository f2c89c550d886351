import { useTranslation } from 'react-i18next';
import { addressOf } from '../../../api/readsApi';
import { Section } from '../../../components';
import { useFeed } from '../feedApi';
import FeedEvent from './FeedEvent';

const EVENT_COUNT = 3;

/** The newest events of one `kind`, or of every kind, with a link to the rest. */
const LatestEvents = ({ title, kind }) => {
  const { t } = useTranslation();
  const events = useFeed({ kind, limit: EVENT_COUNT }).items;
  if (!events.length) return null;
  return (
    <Section title={title} link={{ label: t('feed.seeAll'), to: addressOf('/feed', { kind }) }}>
      {events.map(event => (
        <FeedEvent key={event.id} event={event} />
      ))}
    </Section>
  );
};

export default LatestEvents;
