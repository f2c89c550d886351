import { DISCIPLINE_REASON_MAX, ejectionSchema } from '@pinnie/rules/players';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, SelectField, Text, TextField, useForm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { formatMatchup } from '../../games/gameText';
import { createEjectionWrite, usePlayerGames } from '../playersApi';

const RecentGameField = ({ form, userId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const options = usePlayerGames(userId).items.map(game => ({
    value: game.id,
    label: formatMatchup(game),
    note: `${format.when(game.startsAt)} · ${game.leagueName}`,
  }));
  if (options.length === 0) return null;
  return <SelectField clearable form={form} name="gameId" label={t('players.ejection.game')} options={options} />;
};

/** Without `gameId`, the form offers the player's recent games. */
const EjectionSheet = ({ player, gameId = null, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const form = useForm(ejectionSchema, { gameId, reason: '' }, async data => {
    await send(createEjectionWrite(player, data), { done: t('players.ejection.done') });
    onClose();
  });
  return (
    <FormSheet
      isDestructive
      form={form}
      title={t('players.ejection.title', { name: player.displayName })}
      action={t('players.ejection.submit')}
      onClose={onClose}
    >
      <Text tone="muted">{t('players.ejection.body')}</Text>
      {!gameId && <RecentGameField form={form} userId={player.userId} />}
      <TextField
        multiline
        form={form}
        name="reason"
        label={t('players.ejection.reason')}
        hint={t('players.privacyNote')}
        limit={DISCIPLINE_REASON_MAX}
      />
    </FormSheet>
  );
};

export default EjectionSheet;
