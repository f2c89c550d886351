import { StyleSheet, View } from 'react-native';
import { space } from '../theme/theme';

/** Children one above the other. `gap` is a key of the theme's `space`, or "none". */
const Stack = ({ gap = 'md', align, grow, style, ...props }) => (
  <View style={[{ gap: space[gap], alignItems: align }, grow && styles.grow, style]} {...props} />
);

const styles = StyleSheet.create({ grow: { flex: 1 } });

export default Stack;
