import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tint } from '../theme/theme';
import Icon from './Icon';
import Text from './Text';

const Badge = ({ label, icon, dot, tone = 'accent', color = colors[tone] }) => (
  <View style={[styles.badge, { backgroundColor: tint(color) }]}>
    {dot && <View style={[styles.dot, { backgroundColor: color }]} />}
    {icon && <Icon name={icon} size={12} color={color} />}
    <Text variant="badge" color={color} lines={1}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingVertical: 3,
    paddingHorizontal: space.sm,
    borderRadius: radius.badge,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});

export default Badge;
