import { StyleSheet, View } from 'react-native';
import { colors, radius, tint } from '../theme/theme';
import Icon from './Icon';

const IconDisc = ({ icon, tone = 'accent', color = colors[tone], size = 36 }) => (
  <View style={[styles.disc, { width: size, height: size, backgroundColor: tint(color) }]}>
    <Icon name={icon} color={color} size={size * 0.54} />
  </View>
);

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

export default IconDisc;
