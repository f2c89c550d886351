import { rescheduleSchema } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { DateTimeField, FormSheet, Text, useForm } from '../../../components';
import SuggestedTextField from '../../../components/form/SuggestedTextField';
import { useVenues } from '../../venues/venuesApi';
import { createGameWrite, useSendRecovery } from '../gameWrites';

const MAX_SUGGESTIONS = 12;

const RescheduleSheet = ({ game, action, onClose }) => {
  const { t } = useTranslation();
  const send = useSendRecovery(game.id);
  const venues = useVenues().data?.items ?? [];
  const isPostponed = game.status === 'postponed';
  const form = useForm(rescheduleSchema, { startsAt: game.startsAt, venue: game.venue }, async slot => {
    const data = isPostponed ? { ...slot, status: 'scheduled' } : slot;
    await send(createGameWrite(game, 'rescheduled', data), { done: t('games.rescheduled') });
    onClose();
  });
  return (
    <FormSheet form={form} title={t(`games.actions.${action}`)} onClose={onClose}>
      <DateTimeField form={form} name="startsAt" label={t('games.starts')} />
      <SuggestedTextField
        suggestions={venues.slice(0, MAX_SUGGESTIONS).map(venue => venue.name)}
        suggestionsLabel={t('games.knownVenues')}
        form={form}
        name="venue"
        label={t('games.venue')}
        placeholder={t('rules.games.unannounced')}
      />
      {(isPostponed || game.status === 'scheduled') && <Text tone="muted">{t('games.rescheduleNote')}</Text>}
    </FormSheet>
  );
};

export default RescheduleSheet;
