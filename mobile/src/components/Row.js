import { StyleSheet } from 'react-native';
import Stack from './Stack';

/** Children side by side. `spread` pushes them apart, and `wrap` lets them run onto more lines. */
const Row = ({ gap = 'sm', align = 'center', spread, wrap, style, ...props }) => (
  <Stack gap={gap} align={align} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
});

export default Row;
