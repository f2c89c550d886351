import { DISCIPLINE_REASON_MAX, suspensionSchema } from '@pinnie/rules/players';
import { addDays } from '@pinnie/rules/time';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { DatePicker, FormSheet, Pills, Text, TextField, asField, useForm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createSuspensionWrite } from '../playersApi';
import { getLastDate } from '../suspensionText';

const DEFAULT_DAY_COUNT = 7;

const getDefaultLastDate = format => addDays(format.today(), DEFAULT_DAY_COUNT);

/** `value` is the last suspended day, or null for a suspension that runs until reinstatement. */
const DurationPicker = ({ label, value, isInvalid, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const options = [
    { value: true, label: t('players.suspension.untilDate') },
    { value: false, label: t('players.suspension.untilReinstated') },
  ];
  return (
    <>
      <Pills
        wrap
        label={label}
        options={options}
        value={value !== null}
        onChange={hasLastDate => onChange(hasLastDate ? (value ?? getDefaultLastDate(format)) : null)}
      />
      {value !== null && (
        <DatePicker label={t('players.suspension.lastDate')} value={value} isInvalid={isInvalid} onChange={onChange} />
      )}
    </>
  );
};

const DurationField = asField(DurationPicker);

/** With an active `suspension`, the form starts from its values and replaces it. */
const SuspensionSheet = ({ player, suspension, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSend();
  const pendingEjection = player.ejections.find(({ decidedAt }) => !decidedAt);
  const defaultValues = suspension
    ? { lastDate: getLastDate(suspension, format.zone), reason: suspension.reason }
    : { lastDate: getDefaultLastDate(format), reason: pendingEjection?.reason ?? '' };
  const form = useForm(suspensionSchema, defaultValues, async data => {
    await send(createSuspensionWrite(player, data), { done: t('players.suspension.done') });
    onClose();
  });
  return (
    <FormSheet
      isDestructive
      form={form}
      title={t('players.suspension.title', { name: player.displayName })}
      action={t('players.suspension.submit')}
      onClose={onClose}
    >
      <Text tone="muted">{t('players.suspension.body')}</Text>
      <DurationField form={form} name="lastDate" label={t('players.suspension.duration')} />
      <TextField
        multiline
        form={form}
        name="reason"
        label={t('games.reason')}
        hint={t('players.privacyNote')}
        limit={DISCIPLINE_REASON_MAX}
      />
    </FormSheet>
  );
};

export default SuspensionSheet;
