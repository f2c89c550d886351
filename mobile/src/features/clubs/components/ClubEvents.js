import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, IconButton, IconDisc, List, ListRow, Section, WaitingBadge } from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useFormat } from '../../../i18n/useFormat';
import { colors, pinnieColors } from '../../../theme/theme';
import { getEventRecord, getNewEventsRecord } from '../clubsApi';
import EventSheet from './EventSheet';

const EventRow = ({ club, event, onEdit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isCancelled = event.status === 'cancelled';
  const editLabel = `${t('common.edit')}: ${event.title}`;
  return (
    <ListRow
      start={<IconDisc icon="calendar-blank" color={isCancelled ? colors.muted : pinnieColors[club.color]} />}
      title={event.title}
      subtitle={[format.when(event.startsAt), event.venue].filter(Boolean).join(' · ')}
      badge={<WaitingBadge record={getEventRecord(event.id)} />}
      end={isCancelled && <Badge tone="loss" label={t('clubs.cancelled')} />}
      action={
        club.canManage &&
        !isCancelled && <IconButton icon="pencil-outline" tone="muted" label={editLabel} onPress={onEdit} />
      }
    />
  );
};

const ClubEvents = ({ club }) => {
  const { t } = useTranslation();
  const [sheetProps, setSheetProps] = useState(null);
  const postAction = club.canManage && { label: t('clubs.postEvent'), onPress: () => setSheetProps({}) };

  return (
    <Section title={t('clubs.events')} link={postAction}>
      <QueuedWrites record={getNewEventsRecord(club.id)} />
      {club.events.length ? (
        <List>
          {club.events.map(event => (
            <EventRow key={event.id} club={club} event={event} onEdit={() => setSheetProps({ event })} />
          ))}
        </List>
      ) : (
        <EmptyState icon="calendar-blank" title={t('clubs.noEvents')} body={t('clubs.noEventsBody')} />
      )}
      {sheetProps && <EventSheet club={club} {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Section>
  );
};

export default ClubEvents;
