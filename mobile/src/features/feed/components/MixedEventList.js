import { groupConsecutiveUnlocks } from '@pinnie/rules/feed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import FeedEvent from './FeedEvent';

const COLLAPSED_COUNT = 2;

const EventGroup = ({ events }) => {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  // The button takes as much room as a single hidden event would.
  const isCollapsible = events.length > COLLAPSED_COUNT + 1;
  const visibleEvents = isExpanded || !isCollapsible ? events : events.slice(0, COLLAPSED_COUNT);
  const hiddenCount = events.length - visibleEvents.length;
  return (
    <>
      {visibleEvents.map(event => (
        <FeedEvent key={event.id} event={event} />
      ))}
      {hiddenCount > 0 && (
        <Button kind="quiet" label={t('feed.moreUnlocks', { count: hiddenCount })} onPress={() => setExpanded(true)} />
      )}
    </>
  );
};

/** Events of every kind. One game can cause many unlocks, so consecutive unlocks are collapsed. */
const MixedEventList = ({ events }) =>
  groupConsecutiveUnlocks(events).map(group => <EventGroup key={group[0].id} events={group} />);

export default MixedEventList;
