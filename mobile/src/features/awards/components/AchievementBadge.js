import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../components';
import { colors, tint } from '../../../theme/theme';

const OUTER_HEXAGON = 'M50 3 91 26.5V73.5L50 97 9 73.5V26.5Z';
const INNER_HEXAGON = 'M50 12 83 31V69L50 88 17 69V31Z';
const MIN_SIZE_FOR_DETAIL = 80;

const AchievementBadge = ({ icon, tier, size = 54, isLocked }) => {
  const color = isLocked ? colors.track : colors[tier];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={OUTER_HEXAGON} fill={colors.card} />
        <Path d={OUTER_HEXAGON} fill={color} fillOpacity={0.16} stroke={color} strokeWidth={4} strokeLinejoin="round" />
        {size >= MIN_SIZE_FOR_DETAIL && <Path d={INNER_HEXAGON} fill="none" stroke={color} strokeOpacity={0.4} />}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Icon name={icon} size={size * 0.44} color={isLocked ? tint(colors.muted, 0.6) : color} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });

export default memo(AchievementBadge);
