import { manualAwardSchema } from '@pinnie/rules/awards';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, PickerBox, SelectField, Sheet, TextField, asField, useForm } from '../../../components';
import CardSearch from '../../cards/components/CardSearch';
import { grantAward } from '../awardsApi';

const PlayerPicker = ({ label, isInvalid, onChange }) => {
  const [isOpen, setOpen] = useState(false);
  const [displayName, setDisplayName] = useState('');
  const selectPlayer = player => {
    setDisplayName(player.displayName);
    setOpen(false);
    onChange(player.userId);
  };
  return (
    <>
      <PickerBox
        label={label}
        icon="account-search"
        text={displayName}
        isInvalid={isInvalid}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <CardSearch onSelect={selectPlayer} />
        </Sheet>
      )}
    </>
  );
};

const PlayerField = asField(PlayerPicker);

const GrantAwardSheet = ({ achievements, onGranted, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const form = useForm(manualAwardSchema, { userId: null, code: null, note: '' }, async values => {
    const title = achievements.find(({ code }) => code === values.code)?.title;
    await send(grantAward(values, title), { done: t('awards.manual.granted') });
    onClose();
    onGranted();
  });
  const options = sortBy(achievements, ({ category }) => category !== 'school').map(achievement => ({
    value: achievement.code,
    label: achievement.title,
    note: achievement.requirement,
    icon: achievement.icon,
  }));

  return (
    <FormSheet form={form} title={t('awards.manual.grant')} action={t('awards.manual.submit')} onClose={onClose}>
      <PlayerField form={form} name="userId" label={t('awards.manual.player')} />
      <SelectField form={form} name="code" label={t('awards.achievement')} options={options} />
      <TextField
        form={form}
        name="note"
        multiline
        label={t('awards.manual.note')}
        hint={t('awards.manual.noteHint')}
        limit={200}
      />
    </FormSheet>
  );
};

export default GrantAwardSheet;
