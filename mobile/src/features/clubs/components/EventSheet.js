import { clubEventSchema } from '@pinnie/rules/clubs';
import { getMinutes } from '@pinnie/rules/fitness';
import { addDays, atLocal } from '@pinnie/rules/time';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { Button, FormSheet, confirm, useForm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import SessionFields from '../../fitness/components/SessionFields';
import { cancelEvent, saveEvent } from '../clubsApi';

function getDefaults(event, format) {
  if (event) return { title: event.title, startsAt: event.startsAt, minutes: getMinutes(event), venue: event.venue };
  const startsAt = atLocal(addDays(format.today(), 1), '18:00', format.zone).toISOString();
  return { title: '', startsAt, minutes: 90, venue: '' };
}

/** Edits `event`, or posts a new event for `club` when `event` is undefined. */
const EventSheet = ({ club, event, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSend();
  const form = useForm(clubEventSchema, getDefaults(event, format), async values => {
    await send(saveEvent(club, event, values), { done: t(event ? 'common.saved' : 'clubs.eventPosted') });
    onClose();
  });

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('clubs.cancelEventTitle', { title: event.title }),
      body: t('clubs.cancelEventBody', { count: club.memberCount }),
      action: t('clubs.cancelEvent'),
      cancel: t('clubs.keepEvent'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await send(cancelEvent(event), { done: t('clubs.eventCancelled') });
  }

  return (
    <FormSheet
      form={form}
      title={t(event ? 'clubs.editEvent' : 'clubs.postEvent')}
      action={t(event ? 'common.save' : 'clubs.post')}
      onClose={onClose}
    >
      <SessionFields form={form} venues={club.events.map(({ venue }) => venue)} />
      {event && <Button kind="danger" label={t('clubs.cancelEvent')} onPress={confirmCancellation} />}
    </FormSheet>
  );
};

export default EventSheet;
