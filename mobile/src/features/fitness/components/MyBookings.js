import { hasStarted } from '@pinnie/rules/fitness';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, PagedList, Row, Stack, Text, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useNow } from '../../../utils/useNow';
import { getBookingRecord } from '../fitnessApi';
import BookingBadge from './BookingBadge';
import CancelBookingButton from './CancelBookingButton';

const BookingCard = ({ booking, now }) => {
  const format = useFormat();
  return (
    <Card>
      <Row>
        <Stack gap="xs" grow>
          <Row wrap>
            <BookingBadge booking={booking} classStatus={booking.classStatus} />
            <WaitingBadge record={getBookingRecord(booking.classId)} />
          </Row>
          <Text variant="lead">{booking.title}</Text>
          <Text variant="caption" tone="muted">
            {[format.when(booking.startsAt), booking.venue].filter(Boolean).join('\n')}
          </Text>
        </Stack>
        {booking.classStatus === 'scheduled' && !hasStarted(booking, now) && <CancelBookingButton booking={booking} />}
      </Row>
    </Card>
  );
};

/** `bookings` is the result of `useMyBookings`. */
const MyBookings = ({ bookings }) => {
  const { t } = useTranslation();
  const now = useNow();
  const empty = (
    <EmptyState icon="ticket-confirmation-outline" title={t('fitness.noBookings')} body={t('fitness.noBookingsBody')} />
  );
  return (
    <PagedList list={bookings} empty={empty}>
      {items => items.map(booking => <BookingCard key={booking.id} booking={booking} now={now} />)}
    </PagedList>
  );
};

export default MyBookings;
