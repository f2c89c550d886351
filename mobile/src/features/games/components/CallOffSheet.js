import { reasonSchema } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, Text, useForm } from '../../../components';
import SuggestedTextField from '../../../components/form/SuggestedTextField';
import { getTeamName } from '../gameText';
import { createCallOffWrite, createSuspendWrite } from '../gameWrites';

const REASONS = ['rain', 'lightning', 'field', 'facility', 'officials', 'injury'];

const WRITE_FACTORIES = {
  cancel: (game, reason) => createCallOffWrite(game, 'cancelled', reason),
  postpone: (game, reason) => createCallOffWrite(game, 'postponed', reason),
  suspend: createSuspendWrite,
};

/** `action` is cancel, postpone or suspend. */
const CallOffSheet = ({ game, action, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const form = useForm(reasonSchema, { reason: '' }, async ({ reason }) => {
    await send(WRITE_FACTORIES[action](game, reason), { done: t(`games.callOff.${action}.done`) });
    onClose();
  });
  return (
    <FormSheet
      form={form}
      title={t(`games.callOff.${action}.title`)}
      action={t(`games.callOff.${action}.submit`)}
      isDestructive={action === 'cancel'}
      onClose={onClose}
    >
      <Text tone="muted">
        {t(`games.callOff.${action}.body`, { home: getTeamName(game, 'home'), away: getTeamName(game, 'away') })}
      </Text>
      <SuggestedTextField
        form={form}
        name="reason"
        label={t('games.reason')}
        suggestionsLabel={t('games.commonReasons')}
        suggestions={REASONS.map(reason => t(`games.reasons.${reason}`))}
      />
    </FormSheet>
  );
};

export default CallOffSheet;
