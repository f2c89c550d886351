import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme/theme';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** Upright bars with the peak lit. Each of `bars` is `{ key, label, value, text }`, where `text` words the value. */
const BarChart = ({ bars, height = 110 }) => {
  const peak = Math.max(...bars.map(bar => bar.value), 0);
  const heightOf = value => Math.max(3, peak ? (value / peak) * height : 0);
  return (
    <Row align="flex-end">
      {bars.map(({ key, label, value, text = value }) => (
        <Stack key={key ?? label} gap="xs" align="center" grow>
          <Text variant="label" lines={1}>
            {text}
          </Text>
          <View style={[styles.bar, { height: heightOf(value) }, value === peak && peak > 0 && styles.peak]} />
          <Text variant="caption" tone="muted" lines={1}>
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: 64, borderRadius: radius.badge, backgroundColor: colors.track },
  peak: { backgroundColor: colors.accent },
});

export default BarChart;
