import { useTranslation } from 'react-i18next';
import { useSend, useWaiting } from '../../../api';
import { Button, confirm } from '../../../components';
import { cancelBooking, getBookingRecord } from '../fitnessApi';

/** `booking` is `{ id, state, classId, title }`. */
const CancelBookingButton = ({ booking }) => {
  const { t } = useTranslation();
  const send = useSend();
  const isPending = useWaiting(getBookingRecord(booking.classId)).length > 0;
  const getText = key => t(`fitness.release.${booking.state}.${key}`, { title: booking.title });

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: getText('title'),
      body: getText('body'),
      action: getText('action'),
      cancel: getText('keep'),
      isDestructive: true,
    });
    if (isConfirmed) await send(cancelBooking(booking), { done: getText('done') });
  }

  return (
    <Button
      kind="secondary"
      label={getText('button')}
      accessibilityLabel={`${getText('button')}: ${booking.title}`}
      disabled={isPending}
      onPress={confirmCancellation}
    />
  );
};

export default CancelBookingButton;
