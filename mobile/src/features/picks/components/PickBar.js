import { SIDES } from '@pinnie/rules/games';
import { computePickSplit } from '@pinnie/rules/picks';
import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { Icon, Pinnie, Row, Stack, Tap, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, pinnieColors, radius, space } from '../../../theme/theme';
import { formatMatchup } from '../../games/gameText';

// The narrower segment must still fit a team name.
const MIN_WIDTH_PERCENT = 36;

const SplitLabel = ({ team, side, percent, isPicked }) => {
  const format = useFormat();
  const tone = isPicked ? 'onAccent' : 'text';
  const isAway = side === 'away';
  return (
    <Stack gap="none" grow>
      <Row gap="xs" style={isAway && styles.reversed}>
        <Text variant="heading" color={isPicked ? colors.onAccent : pinnieColors[team.color]}>
          {format.percent(percent / 100)}
        </Text>
        {isPicked && <Icon name="check-circle" size={16} tone={tone} />}
      </Row>
      <Text variant="label" tone={tone} lines={1} align={isAway ? 'right' : 'left'}>
        {team.name}
      </Text>
    </Stack>
  );
};

/** The two teams as a choice. The campus split shows once the user has picked, or when there is no `onPick`. */
const PickBar = ({ game, summary, onPick }) => {
  const showsSplit = Boolean(summary.myTeamId) || !onPick;
  const split = computePickSplit(summary);
  const Segment = onPick ? Tap : View;

  return (
    <Row gap="xs" align="stretch" role={onPick ? 'radiogroup' : 'group'} aria-label={formatMatchup(game)}>
      {SIDES.map(side => {
        const team = game[side];
        const isPicked = summary.myTeamId === team.id;
        const splitStyle = showsSplit && {
          flex: clamp(split[side], MIN_WIDTH_PERCENT, 100 - MIN_WIDTH_PERCENT),
          backgroundColor: isPicked ? pinnieColors[team.color] : colors.raised,
        };
        const radioProps = onPick && { role: 'radio', 'aria-checked': isPicked, onPress: () => onPick(team) };
        return (
          <Segment key={side} style={[styles.segment, splitStyle]} {...radioProps}>
            {showsSplit ? (
              <SplitLabel team={team} side={side} percent={split[side]} isPicked={isPicked} />
            ) : (
              <>
                <Pinnie name={team.name} color={team.color} size={26} />
                <Text variant="strong" lines={2} grow>
                  {team.name}
                </Text>
              </>
            )}
          </Segment>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
  reversed: { flexDirection: 'row-reverse' },
});

export default PickBar;
