import { StyleSheet, View } from 'react-native';
import { colors, hairline, radius, space, tint } from '../theme/theme';
import Tap from './Tap';

/** `stripe` is a tone for its left edge, `highlight` gives it the accent, and `flush` drops the padding. It takes `to` or `onPress`. */
const Card = ({ stripe, highlight, flush, gap = 'md', style, ...props }) => {
  const Surface = props.to || props.onPress ? Tap : View;
  const edge = stripe && [styles.striped, { borderLeftColor: colors[stripe] ?? stripe }];
  return (
    <Surface
      style={[styles.card, flush ? styles.flush : { gap: space[gap] }, highlight && styles.highlight, edge, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // Growing lets the cards of one grid row share a height.
  card: { ...hairline, flexGrow: 1, padding: space.lg, borderRadius: radius.card, backgroundColor: colors.card },
  flush: { padding: 0, overflow: 'hidden' },
  highlight: { borderColor: tint(colors.accent, 0.4) },
  striped: { borderLeftWidth: 4 },
});

export default Card;
