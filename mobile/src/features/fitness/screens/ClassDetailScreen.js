import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import {
  Banner,
  Button,
  EmptyState,
  Grid,
  List,
  Loaded,
  PagedList,
  PlayerRow,
  Screen,
  Section,
  Stack,
  StatTile,
  WaitingBadge,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useNow } from '../../../utils/useNow';
import BookingBadge from '../components/BookingBadge';
import CancelClassSheet from '../components/CancelClassSheet';
import EditClassSheet from '../components/EditClassSheet';
import { getClassRecord, restoreClass, useAttendees, useClass } from '../fitnessApi';

const SECTION_TITLES = { booked: 'fitness.whoIsBooked', waitlisted: 'fitness.waitlist' };

const Attendees = ({ classId }) => {
  const { t } = useTranslation();
  const attendees = useAttendees(classId);
  const empty = (
    <EmptyState icon="account-outline" title={t('fitness.noAttendees')} body={t('fitness.noAttendeesBody')} />
  );
  return (
    <PagedList list={attendees} empty={empty}>
      {items => (
        <Stack gap="lg">
          {Object.entries(groupBy(items, 'state')).map(([state, bookings]) => (
            <Section key={state} title={t(SECTION_TITLES[state])}>
              <List>
                {bookings.map(booking => (
                  <PlayerRow
                    key={booking.id}
                    player={booking}
                    to={`/admin/players/${booking.userId}`}
                    end={state === 'waitlisted' && <BookingBadge booking={booking} />}
                  />
                ))}
              </List>
            </Section>
          ))}
        </Stack>
      )}
    </PagedList>
  );
};

const ClassActions = ({ fitnessClass }) => {
  const { t } = useTranslation();
  const send = useSend();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  if (fitnessClass.status === 'cancelled') {
    const sendRestore = () => send(restoreClass(fitnessClass), { done: t('fitness.classRestored') });
    return <Button kind="secondary" icon="restore" label={t('fitness.restoreClass')} onPress={sendRestore} />;
  }
  return (
    <>
      <Button kind="danger" label={t('fitness.cancelClass')} onPress={() => setOpenSheet('cancel')} />
      <Button icon="pencil-outline" label={t('fitness.editClass')} onPress={() => setOpenSheet('edit')} />
      {openSheet === 'cancel' && <CancelClassSheet fitnessClass={fitnessClass} onClose={closeSheet} />}
      {openSheet === 'edit' && <EditClassSheet fitnessClass={fitnessClass} onClose={closeSheet} />}
    </>
  );
};

const ClassDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const read = useClass(route.params.id);
  const fitnessClass = read.data;
  const header = fitnessClass && {
    title: fitnessClass.title,
    subtitle: [`${format.when(fitnessClass.startsAt)} – ${format.time(fitnessClass.endsAt)}`, fitnessClass.venue]
      .filter(Boolean)
      .join(' · '),
    badge: <WaitingBadge record={getClassRecord(fitnessClass.id)} />,
    actions: new Date(fitnessClass.endsAt) > now && <ClassActions fitnessClass={fitnessClass} />,
  };

  return (
    <Screen narrow title={t('fitness.class')} {...header}>
      <Loaded read={read}>
        {({ id, status, statusReason, bookedCount, capacity, waitlistCount }) => (
          <>
            {status === 'cancelled' && (
              <Banner tone="loss" icon="calendar-remove" title={t('fitness.isCancelled')} body={statusReason} />
            )}
            <Grid columns={3}>
              <StatTile label={t('fitness.bookings')} value={bookedCount} />
              <StatTile label={t('fitness.fields.capacity')} value={capacity} />
              <StatTile label={t('fitness.waitlisted')} value={waitlistCount} />
            </Grid>
            <Attendees classId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default ClassDetailScreen;
