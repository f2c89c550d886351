import { SIDES, createResultSchema } from '@pinnie/rules/games';
import { check } from '@pinnie/rules/validation';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSend } from '../../../api';
import { FormSheet, Row, TextField, asField, useForm } from '../../../components';
import { type } from '../../../theme/theme';
import { createScoreWrite } from '../gameWrites';
import CorrectionPreview from './CorrectionPreview';
import RatingPicker from './RatingPicker';
import SumWarning from './SumWarning';

const RatingField = asField(RatingPicker);

/**
 * Marks `game` final, or corrects its final result after a preview. `stats` are stat lines to save with the result,
 * and `lines` (`{ teamId, values }`) are the ones that the sum warning checks.
 */
const ResultSheet = ({ game: currentGame, stats, lines = currentGame.boxScore, onSaved, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  // The write is based on the version that the form opened with, so a change made meanwhile is reported as a conflict.
  const [game] = useState(currentGame);
  const isCorrection = game.status === 'final';
  const schema = createResultSchema(game);
  const createChange = result => ({ status: 'final', ...result, stats });

  const form = useForm(schema, pick(game, Object.keys(schema.fields)), async result => {
    const write = { ...createScoreWrite(game, 'final', createChange(result)), keepIfRefused: !isCorrection };
    await send(write, { done: t(isCorrection ? 'games.corrected' : 'games.markedFinal') });
    onSaved?.();
    onClose();
  });
  const { value: result } = check(schema, useWatch({ control: form.control }));

  return (
    <FormSheet
      form={form}
      title={t(isCorrection ? 'games.correctTitle' : 'games.finalScore')}
      action={t(isCorrection ? 'games.saveCorrection' : 'games.markFinal')}
      onClose={onClose}
    >
      <Row gap="md" align="flex-start">
        {SIDES.map(side => (
          <TextField
            key={side}
            grow
            form={form}
            name={`${side}Score`}
            kind="number"
            maxLength={3}
            label={game[side].name}
            inputStyle={styles.score}
          />
        ))}
      </Row>
      {result &&
        lines &&
        SIDES.map(side => (
          <SumWarning key={side} sportKey={game.sport} team={game[side]} lines={lines} score={result[`${side}Score`]} />
        ))}
      {isCorrection ? (
        <CorrectionPreview url={`/games/${game.id}/correction-preview`} body={result && createChange(result)} />
      ) : (
        SIDES.map(side => (
          <RatingField
            key={side}
            form={form}
            name={`${side}Rating`}
            label={t('games.sportsmanshipFor', { name: game[side].name })}
          />
        ))
      )}
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  score: { fontFamily: type.display.fontFamily, fontSize: type.display.fontSize, minHeight: 64, textAlign: 'center' },
});

export default ResultSheet;
