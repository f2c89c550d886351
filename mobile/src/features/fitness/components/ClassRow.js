import { getMinutes, hasStarted } from '@pinnie/rules/fitness';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSend, useWaiting } from '../../../api';
import { Button, ProgressBar, Row, Stack, Text, WaitingBadge, toast } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, space, tint } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { createBooking, getBookingRecord } from '../fitnessApi';
import BookingBadge from './BookingBadge';
import CancelBookingButton from './CancelBookingButton';

const LOW_SPOT_COUNT = 3;

const Availability = ({ fitnessClass: { capacity, bookedCount, waitlistCount } }) => {
  const { t } = useTranslation();
  const spotCount = capacity - bookedCount;
  const isLow = spotCount > 0 && spotCount <= LOW_SPOT_COUNT;
  const fullText = waitlistCount ? t('fitness.fullWithWaitlist', { waitlistCount }) : t('fitness.full');
  return (
    <Text variant="label" tone={isLow ? 'attention' : 'muted'}>
      {spotCount ? t('fitness.spotsLeft', { count: spotCount }) : fullText}
    </Text>
  );
};

const BookButton = ({ fitnessClass }) => {
  const { t } = useTranslation();
  const send = useSend();
  const isPending = useWaiting(getBookingRecord(fitnessClass.id)).length > 0;
  const isFull = fitnessClass.bookedCount >= fitnessClass.capacity;
  const label = t(isFull ? 'fitness.joinWaitlist' : 'fitness.reserve');

  async function bookClass() {
    const { data: booking, isWaiting } = await send(createBooking(fitnessClass));
    toast(t(`fitness.bookingResult.${isWaiting ? 'queued' : booking.state}`));
  }

  return (
    <Button
      kind={isFull ? 'secondary' : 'primary'}
      label={label}
      accessibilityLabel={`${label}: ${fitnessClass.title}`}
      disabled={isPending}
      onPress={bookClass}
    />
  );
};

const ClassRow = ({ fitnessClass, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const { id, title, venue, status, statusReason, myBooking, bookedCount, capacity } = fitnessClass;
  const isOpen = status === 'scheduled' && !hasStarted(fitnessClass, now);

  return (
    <Row gap="md" style={[styles.row, myBooking && styles.ownRow]}>
      <Stack gap="none" style={styles.time}>
        <Text variant="strong">{format.time(fitnessClass.startsAt)}</Text>
        <Text variant="caption" tone="muted">
          {t('fitness.minutes', { minutes: getMinutes(fitnessClass) })}
        </Text>
      </Stack>
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text variant="lead">{title}</Text>
          <Text variant="caption" tone="muted">
            {statusReason || venue || t('rules.games.unannounced')}
          </Text>
        </Stack>
        <Row wrap>
          <BookingBadge booking={myBooking} classStatus={status} />
          {isOpen && !myBooking && <Availability fitnessClass={fitnessClass} />}
          <WaitingBadge record={getBookingRecord(id)} />
        </Row>
      </Stack>
      {isWide && isOpen && (
        <Stack gap="xs" style={styles.wideColumn}>
          <Text variant="caption" tone="muted">
            {t('fitness.bookedOf', { bookedCount, capacity })}
          </Text>
          <ProgressBar label={t('fitness.booked')} share={bookedCount / capacity} color={colors.muted} />
        </Stack>
      )}
      {isOpen && (
        <Stack style={isWide && styles.wideColumn}>
          {myBooking ? (
            <CancelBookingButton booking={{ ...myBooking, classId: id, title }} />
          ) : (
            <BookButton fitnessClass={fitnessClass} />
          )}
        </Stack>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { padding: space.md, paddingLeft: space.lg },
  ownRow: { backgroundColor: tint(colors.accent, 0.06) },
  time: { minWidth: 62, alignSelf: 'flex-start', paddingTop: 2 },
  wideColumn: { width: 136, marginLeft: space.sm },
});

export default ClassRow;
