import { SIDES, forfeitSchema } from '@pinnie/rules/games';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, PillsField, Text, useForm } from '../../../components';
import { formatResult } from '../gameText';
import { createScoreWrite } from '../gameWrites';
import CorrectionPreview from './CorrectionPreview';

const createForfeitChange = forfeitedBy => ({ status: 'forfeit', forfeitedBy });

const ForfeitSheet = ({ game, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  // Read once, because the optimistic status changes while the write is in flight.
  const [isCorrection] = useState(game.status === 'forfeit');
  const form = useForm(forfeitSchema, { forfeitedBy: game.forfeitedBy }, async values => {
    await send(createScoreWrite(game, 'forfeit', createForfeitChange(values.forfeitedBy)), {
      done: t('games.forfeitRecorded'),
    });
    onClose();
  });
  const change = createForfeitChange(useWatch({ control: form.control, name: 'forfeitedBy' }));
  const options = [
    ...SIDES.map(side => ({ value: side, label: game[side].name })),
    { value: 'both', label: t('games.bothTeams') },
  ];
  return (
    <FormSheet form={form} title={t('games.forfeitTitle')} action={t('games.recordForfeit')} onClose={onClose}>
      <PillsField form={form} name="forfeitedBy" label={t('games.whoForfeited')} options={options} />
      {change.forfeitedBy && <Text tone="muted">{formatResult({ ...game, ...change })}</Text>}
      {isCorrection && <CorrectionPreview url={`/games/${game.id}/correction-preview`} body={change} />}
    </FormSheet>
  );
};

export default ForfeitSheet;
