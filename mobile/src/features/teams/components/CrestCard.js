import { StyleSheet } from 'react-native';
import { Card, Glow, Pinnie, Text } from '../../../components';
import { pinnieColors, radius, space } from '../../../theme/theme';

/** A large crest and team name, with `children` below. `placeholder` is shown while `name` is empty. */
const CrestCard = ({ name, color, placeholder, children }) => (
  <Card gap="sm" style={styles.card}>
    <Glow color={pinnieColors[color]} />
    <Pinnie name={name} color={color} size={84} />
    <Text variant="figure" tone={name ? 'text' : 'muted'} align="center" lines={2}>
      {name || placeholder}
    </Text>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xxl, borderRadius: radius.hero, overflow: 'hidden' },
});

export default CrestCard;
