import { weekdayOf } from '@pinnie/rules/time';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Card, Row, Text, toast } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius, space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { getVenueName } from '../../games/gameText';
import { attachTeams } from '../labels';
import { useGridDrag } from '../useGridDrag';
import { useGridFocus } from '../useGridFocus';
import SlotCell, { TeamNames } from './SlotCell';

const LABEL_WIDTH = 104;
const ROW_HEIGHT = 64;
const MAX_ROOMY_COLUMNS = 2;

const WeekGrid = ({ week, editor, problems }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide, isCompact } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { board, selectedGame, selectGameId, getDropRefusal, dropGame } = editor;
  const { drag, pointer, areaRef, panHandlers, setPressedGame } = useGridDrag(week.rows, dropGame);
  const getFocusProps = useGridFocus();
  // On a tablet, the native scroll view takes over a vertical drag, so games are moved by tapping.
  const canDrag = isWide && Platform.OS === 'web';
  const movingGame = drag?.game ?? selectedGame;
  const problemIds = new Set(problems.map(({ game }) => game.id));
  const getDraftGame = cell => (cell.game?.isPublished ? null : cell.game);

  function pressCell(cell) {
    if (selectedGame) return cell.game?.id === selectedGame.id ? selectGameId(null) : dropGame(selectedGame, cell);
    if (getDraftGame(cell)) return selectGameId(cell.game.id);
    return toast(t(cell.game ? 'rules.schedule.problems.published' : 'schedule.chooseGameFirst'));
  }

  const renderCell = (cell, rowIndex, columnIndex) => {
    const isMoving = Boolean(movingGame) && cell.game?.id === movingGame.id;
    const isTarget = Boolean(movingGame) && !isMoving && (!drag || drag.cell?.key === cell.key);
    return (
      <SlotCell
        key={cell.key}
        board={board}
        cell={cell}
        hasProblem={problemIds.has(cell.game?.id)}
        isRoomy={week.dates.length <= MAX_ROOMY_COLUMNS}
        isSelected={isMoving && !drag}
        isDragged={isMoving && Boolean(drag)}
        isTarget={isTarget}
        isUnderPointer={isTarget && Boolean(drag)}
        refusal={isTarget && getDropRefusal(movingGame, cell)}
        onPressIn={() => setPressedGame(getDraftGame(cell))}
        onPress={() => pressCell(cell)}
        {...getFocusProps(rowIndex, columnIndex)}
      />
    );
  };

  return (
    <Card gap="xs" role="group" aria-label={t('schedule.calendar')} style={styles.card}>
      {!isCompact && (
        <Row gap="none" style={styles.header}>
          {week.dates.map(date => (
            <Text key={date} variant="strong" grow style={styles.dayName}>
              {format.weekday(weekdayOf(date))} {Number(date.slice(8))}
            </Text>
          ))}
        </Row>
      )}
      <View {...(canDrag && panHandlers)}>
        {week.rows.map((row, rowIndex) => (
          <View key={row.key} style={[styles.row, { height: ROW_HEIGHT * fontScale }]}>
            <View style={styles.label}>
              <Text variant="label">{format.clock(row.clock)}</Text>
              <Text variant="caption" tone="muted" lines={2}>
                {getVenueName(row)}
              </Text>
            </View>
            {row.cells.map((cell, columnIndex) => renderCell(cell, rowIndex, columnIndex))}
          </View>
        ))}
        <View ref={areaRef} collapsable={false} style={styles.cellArea}>
          {drag && (
            <Animated.View
              style={[styles.dragPreview, { transform: [...pointer.getTranslateTransform(), { rotate: '-3deg' }] }]}
            >
              <TeamNames game={attachTeams(board, drag.game)} tone="onAccent" />
            </Animated.View>
          )}
        </View>
      </View>
      <Text variant="caption" tone="muted">
        {t(canDrag ? 'schedule.dragHint' : 'schedule.tapHint')}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 0, padding: space.md, userSelect: 'none' },
  header: { paddingLeft: LABEL_WIDTH },
  dayName: { paddingLeft: space.xs },
  row: { flexDirection: 'row' },
  label: { width: LABEL_WIDTH, justifyContent: 'center', paddingHorizontal: space.xs },
  cellArea: { position: 'absolute', top: 0, right: 0, bottom: 0, left: LABEL_WIDTH, pointerEvents: 'none' },
  dragPreview: {
    width: 136,
    margin: space.xl,
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.accent,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});

export default WeekGrid;
