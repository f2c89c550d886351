import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../../components';
import { colors } from '../../../theme/theme';

const HonorMedal = ({ icon, tier, size = 44 }) => (
  <View aria-hidden style={{ width: size, height: size }}>
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d="M82 0H60L40 38h22Z" fill={colors.info} fillOpacity={0.6} />
      <Path d="M18 0h22l20 38H38Z" fill={colors.info} />
      <Circle cx={50} cy={65} r={35} fill={colors[tier]} />
      <Circle cx={50} cy={65} r={29} fill="none" stroke={colors.onAccent} strokeOpacity={0.25} strokeWidth={2} />
    </Svg>
    <View style={styles.icon}>
      <Icon name={icon} size={size * 0.38} tone="onAccent" />
    </View>
  </View>
);

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: '30%',
    bottom: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default HonorMedal;
