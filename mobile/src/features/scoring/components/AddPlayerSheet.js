import { addedPlayerSchema } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useSend } from '../../../api';
import { FormError, FormSheet, Sheet, Text, TextField, useForm } from '../../../components';
import PlayerSearch from '../../players/components/PlayerSearch';

/**
 * Each addition has an outbox record of its own, so that a refused one blocks neither the score nor other additions.
 * Without `email`, the name matches every addition to the team.
 */
export const getAddedPlayerRecord = (teamId, email = '') => `addedPlayer:${teamId}:${email}`;

const AddPlayerSheet = ({ game, team, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const isOffline = useIsOffline();
  const title = t('scoring.addPlayer.title', { team: team.name });
  const form = useForm(addedPlayerSchema, { teamId: team.id, email: '' }, async data => {
    const write = {
      method: 'POST',
      url: `/games/${game.id}/players`,
      data,
      record: getAddedPlayerRecord(team.id, data.email),
      label: t('scoring.addPlayer.write', { email: data.email, team: team.name }),
    };
    await send(write, { done: t('scoring.addPlayer.done') });
    onClose();
  });

  function addSearchResult(player) {
    form.setValue('email', player.email);
    return form.submit();
  }

  const hasTypedEmail = form.formState.isDirty;
  if (isOffline || hasTypedEmail) {
    return (
      <FormSheet form={form} title={title} action={t('scoring.addPlayer.submit')} onClose={onClose}>
        <Text tone="muted">{t('scoring.addPlayer.offlineBody')}</Text>
        <TextField form={form} name="email" kind="email" autoComplete="off" label={t('scoring.addPlayer.email')} />
      </FormSheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{t('scoring.addPlayer.body')}</Text>
      <FormError form={form} />
      <PlayerSearch onSelect={addSearchResult} />
    </Sheet>
  );
};

export default AddPlayerSheet;
