import { resultFor } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Input, Text } from '../../../components';
import { colors, space, type } from '../../../theme/theme';
import { acceptsResult } from '../gridFocus';

const CELL_WIDTH = 68;

/** The current score is the placeholder, so that typing replaces it with no selecting or deleting. */
const ScoreCell = ({ game, side, ...inputProps }) => {
  const { t } = useTranslation();
  const result = resultFor(game, side);
  const finishedTone = result === 'win' ? 'accent' : 'text';
  const tone = result ? finishedTone : 'muted';

  if (!acceptsResult(game)) {
    return (
      <Text variant="heading" tone={tone} align="center" style={styles.readOnly}>
        {result ? t(`common.resultLetters.${result}`) : '–'}
      </Text>
    );
  }
  return (
    <Input
      label={t('scoring.grid.cell', { team: game[side].name })}
      placeholder={String(game[`${side}Score`] ?? '')}
      placeholderTextColor={colors[tone]}
      inputMode="numeric"
      enterKeyHint={side === 'home' ? 'next' : 'done'}
      autoComplete="off"
      blurOnSubmit={false}
      maxLength={3}
      style={[styles.box, result && !inputProps.value && styles.saved]}
      inputStyle={styles.input}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  readOnly: { width: CELL_WIDTH, flexShrink: 0 },
  box: { width: CELL_WIDTH, paddingHorizontal: space.xs },
  saved: { backgroundColor: colors.clear },
  input: { fontFamily: type.heading.fontFamily, fontSize: type.heading.fontSize, textAlign: 'center' },
});

export default ScoreCell;
