import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme/theme';
import Card from './Card';
import Stack from './Stack';

/** Grey cards in the shape of what is loading. */
const Skeleton = ({ count = 3, height = 88 }) => (
  <Stack aria-hidden testID="skeleton">
    {Array.from({ length: count }, (_, index) => (
      <Card key={index} style={[styles.card, { height }]}>
        <View style={styles.disc} />
        <Stack gap="sm" grow>
          <View style={styles.line} />
          <View style={[styles.line, styles.short]} />
        </Stack>
      </Card>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  disc: { width: 32, height: 32, borderRadius: radius.button, backgroundColor: colors.raised },
  line: { width: '60%', height: 10, borderRadius: radius.pill, backgroundColor: colors.raised },
  short: { width: '35%' },
});

export default Skeleton;
