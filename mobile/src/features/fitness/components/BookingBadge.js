import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

/** Shows that the class is cancelled, else the state of `booking`. Renders nothing without either. */
const BookingBadge = ({ booking, classStatus }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (classStatus === 'cancelled') return <Badge tone="loss" label={t('fitness.cancelled')} />;
  if (!booking) return null;
  if (booking.state === 'booked') return <Badge tone="win" icon="check" label={t('fitness.booked')} />;
  return <Badge tone="info" label={t('fitness.inLine', { position: format.ordinal(booking.waitlistPosition) })} />;
};

export default BookingBadge;
