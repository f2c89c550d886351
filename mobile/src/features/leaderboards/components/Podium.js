import { StyleSheet, View } from 'react-native';
import { Glow, Icon, Pinnie, Row, Tap, Text } from '../../../components';
import { colors, radius, space, tint } from '../../../theme/theme';

export const MEDAL_COLORS = [colors.gold, colors.silver, colors.bronze];
const STEP_HEIGHTS = [84, 62, 46];
const DISPLAY_ORDER = [1, 0, 2];

const PodiumColumn = ({ entry, rank }) => {
  const medalColor = MEDAL_COLORS[rank - 1];
  const isFirst = rank === 1;
  const Container = entry.to ? Tap : View;
  const stepStyle = { minHeight: STEP_HEIGHTS[rank - 1], backgroundColor: tint(medalColor), borderColor: medalColor };
  return (
    <Container style={styles.column} {...(entry.to && { to: entry.to })}>
      {isFirst && <Icon name="crown" tone="gold" size={24} />}
      <Pinnie
        name={entry.number == null ? entry.name : undefined}
        number={entry.number}
        color={entry.color}
        size={isFirst ? 68 : 52}
      />
      <Text variant="strong" align="center" lines={2}>
        {entry.name}
      </Text>
      <Text variant="figure" tone={isFirst ? 'accent' : 'text'} lines={1}>
        {entry.value}
      </Text>
      <View style={[styles.step, stepStyle]}>
        <Text variant="title" color={medalColor}>
          {rank}
        </Text>
      </View>
    </Container>
  );
};

/**
 * The first three `entries` in 2-1-3 order. An entry is `{ key, name, color, number?, value, to?, rank? }`.
 * `rank` defaults to the entry's position; tied entries pass the same `rank` and get steps of equal height.
 */
const Podium = ({ entries }) =>
  entries.length > 0 && (
    <Row align="flex-end" style={styles.podium}>
      <Glow opacity={0.16} />
      {DISPLAY_ORDER.map(index =>
        entries[index] ? (
          <PodiumColumn key={entries[index].key} entry={entries[index]} rank={entries[index].rank ?? index + 1} />
        ) : (
          <View key={index} style={styles.column} />
        ),
      )}
    </Row>
  );

export const PodiumSkeleton = () => (
  <Row aria-hidden testID="skeleton" align="flex-end" style={styles.podium}>
    {DISPLAY_ORDER.map(index => (
      <View key={index} style={styles.column}>
        <Pinnie fill={colors.raised} ink={colors.raised} size={index === 0 ? 68 : 52} />
        <View style={[styles.step, styles.skeletonStep, { minHeight: STEP_HEIGHTS[index] + space.page }]} />
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  podium: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingTop: space.sm },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 2,
    borderRadius: radius.badge,
  },
  skeletonStep: { backgroundColor: colors.card, borderColor: colors.raised },
});

export default Podium;
