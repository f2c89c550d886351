import { SIDES } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Stack, Tap, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, space, tint } from '../../../theme/theme';
import { formatMatchup, getTeamName, getVenueName } from '../../games/gameText';
import { attachTeams, getDivisionLabel, getSeriesColor } from '../labels';

export const TeamNames = ({ game, tone, variant = 'label' }) =>
  SIDES.map(side => (
    <Text key={side} variant={variant} tone={tone} lines={1}>
      {getTeamName(game, side)}
    </Text>
  ));

function getGameStyle(board, game) {
  const color = game.isPublished
    ? colors.track
    : getSeriesColor(board.divisions.findIndex(({ id }) => id === game.divisionId));
  return [
    styles.game,
    { borderLeftColor: color, backgroundColor: game.isPublished ? colors.raised : tint(color, 0.13) },
  ];
}

function getMarker(game, hasProblem) {
  if (hasProblem) return { key: 'problem', icon: 'alert-circle', tone: 'loss' };
  if (game.isPublished) return { key: 'published', icon: 'lock', tone: 'muted' };
  return game.isPinned ? { key: 'pinned', icon: 'pin', tone: 'text' } : null;
}

/** One time at one venue. While a game is being moved, `isTarget` cells show whether it can go there, or the `refusal`. */
const SlotCell = ({
  board,
  cell,
  hasProblem,
  isRoomy,
  isSelected,
  isDragged,
  isTarget,
  isUnderPointer,
  refusal,
  onPressIn,
  ...props
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const game = cell.game && attachTeams(board, cell.game);
  const marker = game && getMarker(game, hasProblem);
  const division = board.divisionsById[game?.divisionId];
  const divisionLabel = division && board.divisions.length > 1 ? getDivisionLabel(division, board.divisions) : null;
  const isBlank = !game && !cell.isFree;
  const showsRefusal = Boolean(refusal) && (isUnderPointer || cell.isFree);
  const content = game ? formatMatchup(game) : t(cell.isFree ? 'schedule.freeSlot' : 'schedule.noSlot');
  const details = [
    format.date(cell.startsAt),
    format.time(cell.startsAt),
    getVenueName(cell),
    divisionLabel,
    marker && t(`schedule.markers.${marker.key}`),
    refusal,
  ];
  const restingTone = refusal || game?.isPublished ? 'muted' : 'text';
  // A Pressable reports a press only after a delay, by which time a quick drag has begun.
  const reportPress = () => {
    onPressIn();
    return false;
  };

  return (
    <View style={styles.frame} onStartShouldSetResponderCapture={reportPress}>
      <Tap
        label={[content, ...details].filter(Boolean).join(', ')}
        tabIndex={isBlank ? -1 : 0}
        style={[
          styles.cell,
          game && !showsRefusal && getGameStyle(board, game),
          cell.isFree && !refusal && styles.free,
          showsRefusal && styles.refused,
          isUnderPointer && (refusal ? styles.refusedTarget : styles.allowedTarget),
          isSelected && styles.selected,
          isDragged && styles.dragged,
        ]}
        {...props}
      >
        {showsRefusal && (
          <Text variant="label" tone={isUnderPointer ? 'loss' : 'muted'} lines={3}>
            {refusal}
          </Text>
        )}
        {!showsRefusal && game && (
          <>
            <Stack gap="none" grow>
              <TeamNames
                game={game}
                variant={isRoomy ? 'strong' : 'label'}
                tone={isSelected ? 'onAccent' : restingTone}
              />
            </Stack>
            {isRoomy && divisionLabel && (
              <Text
                variant="caption"
                tone={isSelected ? 'onAccent' : 'muted'}
                align="right"
                lines={2}
                style={styles.division}
              >
                {divisionLabel}
              </Text>
            )}
            {marker && <Icon name={marker.icon} size={14} tone={isSelected ? 'onAccent' : marker.tone} />}
          </>
        )}
        {isTarget && cell.isFree && !refusal && (
          <Text variant="label" tone="win">
            {t('schedule.moveHere')}
          </Text>
        )}
      </Tap>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, padding: 3 },
  cell: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm, borderRadius: space.sm },
  game: { borderLeftWidth: 3 },
  division: { maxWidth: '35%', paddingHorizontal: space.xs },
  free: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tint(colors.win, 0.5),
    backgroundColor: tint(colors.win, 0.05),
  },
  refused: { borderWidth: 1, borderColor: colors.border },
  refusedTarget: { borderColor: colors.loss, backgroundColor: tint(colors.loss) },
  allowedTarget: { borderWidth: 1, borderStyle: 'solid', borderColor: colors.win, backgroundColor: tint(colors.win) },
  selected: { borderLeftColor: colors.accent, backgroundColor: colors.accent },
  dragged: { opacity: 0.35 },
});

export default SlotCell;
