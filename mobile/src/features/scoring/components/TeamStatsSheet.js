import { otherSide, teamStatsSchema } from '@pinnie/rules/games';
import { check } from '@pinnie/rules/validation';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import zipObject from 'lodash/zipObject';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormSheet, Pinnie, Row, Stack, Text, TextField, useForm } from '../../../components';
import { space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import SumWarning from '../../games/components/SumWarning';
import { useSports } from '../../sports/sportsApi';
import { listTeamPlayers } from '../scoresheetWrites';

const PlayerStatFields = ({ form, rowIndex, player, team, stats }) => {
  const { isWide } = useLayout();
  const Layout = isWide ? Row : Stack;
  return (
    <Layout gap="xs" align={isWide ? 'flex-end' : 'stretch'}>
      <Row style={isWide && styles.wideName}>
        <Pinnie number={player.jerseyNumber} color={team.color} size={24} />
        <Text variant="strong" lines={2}>
          {player.displayName}
        </Text>
      </Row>
      <Row wrap align="flex-start" grow={isWide}>
        {stats.map((stat, statIndex) => (
          <View key={stat.key} style={styles.cell}>
            <TextField
              form={form}
              name={`rows.${rowIndex}.${statIndex}`}
              kind="number"
              maxLength={3}
              label={stat.short}
              aria-label={`${player.displayName}, ${stat.name}`}
              style={styles.box}
              inputStyle={styles.input}
            />
          </View>
        ))}
      </Row>
    </Layout>
  );
};

/** Subscribes to the form on its own, so that a keystroke does not re-render every field. */
const LiveSumWarning = ({ form, side, applyInput }) => {
  const { value: input } = check(teamStatsSchema, useWatch({ control: form.control }));
  if (!input) return null;
  const scoresheet = applyInput(input);
  return (
    <SumWarning sportKey={scoresheet.sport} team={scoresheet[side]} lines={scoresheet.players} score={input.score} />
  );
};

const TeamStatsSheet = ({ editor, side, onClose }) => {
  const { t } = useTranslation();
  const { scoresheet } = editor;
  const { stats } = useSports().get(scoresheet.sport);
  // Form rows are addressed by index, so the roster is fixed while the sheet is open.
  const [roster] = useState(() => listTeamPlayers(scoresheet, side));
  const statKeys = stats.map(stat => stat.key);
  const team = scoresheet[side];

  function applyInput({ score, rows }) {
    const opponentField = `${otherSide(side)}Score`;
    const players = scoresheet.players.map(player => {
      const row = rows[roster.findIndex(({ id }) => id === player.id)];
      return row ? { ...player, values: omitBy(zipObject(statKeys, row), isNil) } : player;
    });
    return { ...scoresheet, [`${side}Score`]: score, [opponentField]: scoresheet[opponentField] ?? 0, players };
  }

  const defaultValues = {
    score: scoresheet[`${side}Score`],
    rows: roster.map(player => statKeys.map(statKey => player.values[statKey] ?? null)),
  };
  const form = useForm(teamStatsSchema, defaultValues, input => {
    editor.saveScore(applyInput(input));
    onClose();
  });

  return (
    <FormSheet form={form} title={team.name} width={680} onClose={onClose}>
      <TextField form={form} name="score" kind="number" maxLength={3} label={t('scoring.teamScore')} />
      {roster.map((player, rowIndex) => (
        <PlayerStatFields key={player.id} form={form} rowIndex={rowIndex} player={player} team={team} stats={stats} />
      ))}
      <LiveSumWarning form={form} side={side} applyInput={applyInput} />
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  wideName: { width: 200, minHeight: 48 },
  cell: { flexGrow: 1, flexBasis: 52 },
  box: { paddingHorizontal: space.xs },
  input: { textAlign: 'center' },
});

export default TeamStatsSheet;
