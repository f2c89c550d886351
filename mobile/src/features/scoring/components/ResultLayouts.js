import { SIDES, resultFor } from '@pinnie/rules/games';
import { isScoreMissing } from '@pinnie/rules/tonight';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, IconButton, Pinnie, Row, Stack, Text, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import { useNow } from '../../../utils/useNow';
import GameStatusBadge, { STATUS_TONES } from '../../games/components/GameStatusBadge';
import { formatMatchup, getTeamName, getVenueName } from '../../games/gameText';
import { getGameRecord } from '../../games/gameWrites';
import { acceptsResult } from '../gridFocus';

const TeamLabel = ({ game, side, isReversed }) => (
  <Row grow style={isReversed && styles.reversed}>
    <Pinnie name={game[side]?.name} color={game[side]?.color} size={26} />
    <Text
      variant="lead"
      tone={resultFor(game, side) === 'win' ? 'accent' : 'text'}
      align={isReversed ? 'right' : 'left'}
      lines={2}
    >
      {getTeamName(game, side)}
    </Text>
  </Row>
);

const StatusBadges = ({ game, isDirty }) => {
  const { t } = useTranslation();
  const isOverdue = isScoreMissing(game, useNow());
  if (isDirty) return <Badge tone="attention" label={t('scoring.grid.unsaved')} />;
  return (
    <>
      {isOverdue && <Badge tone="attention" label={t('tonight.board.needsScore')} />}
      {!isOverdue && game.status !== 'scheduled' && <GameStatusBadge status={game.status} />}
      <WaitingBadge record={getGameRecord(game.id)} />
    </>
  );
};

const RowError = ({ message }) =>
  Boolean(message) && (
    <Text role="alert" variant="caption" tone="loss" align="center">
      {message}
    </Text>
  );

/** Returns the props of a row's one button: save while it has unsaved input, and otherwise a link. */
function getRowAction(t, game, onSave) {
  if (onSave) {
    const label = t(game.status === 'final' ? 'scoring.reviewCorrection' : 'games.markFinal');
    return { icon: 'check', label, onPress: onSave };
  }
  if (!acceptsResult(game)) return { icon: 'chevron-right', label: t('scoring.openGame'), to: `/games/${game.id}` };
  return { icon: 'clipboard-edit-outline', label: t('games.actions.keepScore'), to: `/admin/games/${game.id}/score` };
}

export const ResultTableLayout = ({ game, showsDate, errorMessage, renderCell, onSave }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const action = getRowAction(t, game, onSave);
  return (
    <Stack gap="xs" style={styles.row}>
      <Row gap="md">
        <Stack gap="none" style={styles.slot}>
          <Text variant="strong">{showsDate ? format.when(game.startsAt) : format.time(game.startsAt)}</Text>
          <Text variant="caption" tone="muted" lines={2}>
            {`${getVenueName(game)} · ${game.leagueName}`}
          </Text>
        </Stack>
        <TeamLabel game={game} side="home" isReversed />
        {renderCell('home')}
        {renderCell('away')}
        <TeamLabel game={game} side="away" />
        <Row style={styles.slot}>
          <Stack gap="xs" align="flex-end" grow>
            <StatusBadges game={game} isDirty={Boolean(onSave)} />
          </Stack>
          <IconButton
            {...action}
            tone={onSave ? 'accent' : 'muted'}
            label={`${action.label}: ${formatMatchup(game)}`}
          />
        </Row>
      </Row>
      <RowError message={errorMessage} />
    </Stack>
  );
};

export const ResultCardLayout = ({ game, showsDate, errorMessage, renderCell, onSave }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const action = getRowAction(t, game, onSave);
  const startTime = showsDate ? format.when(game.startsAt) : format.time(game.startsAt);
  return (
    <Card stripe={STATUS_TONES[game.status]} gap="xs" style={styles.card}>
      <Row style={styles.cardHeader}>
        <Text variant="caption" tone="muted" lines={2} grow>
          <Text variant="label">{startTime}</Text>
          {` · ${getVenueName(game)} · ${game.leagueName}`}
        </Text>
        <StatusBadges game={game} isDirty={Boolean(onSave)} />
      </Row>
      {SIDES.map(side => (
        <Row key={side}>
          <TeamLabel game={game} side={side} />
          {renderCell(side)}
        </Row>
      ))}
      <RowError message={errorMessage} />
      <Button
        {...action}
        kind={onSave ? 'primary' : 'quiet'}
        accessibilityLabel={`${action.label}: ${formatMatchup(game)}`}
        style={onSave ? styles.saveButton : styles.linkButton}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
  card: { paddingTop: space.md, paddingBottom: space.xs },
  cardHeader: { minHeight: space.xxl },
  saveButton: { marginTop: space.xs, marginBottom: space.md },
  linkButton: { alignSelf: 'flex-start', marginTop: -space.xs, marginLeft: -space.md },
  slot: { width: '19%' },
  reversed: { flexDirection: 'row-reverse' },
});
