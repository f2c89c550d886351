import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Icon } from '../../../components';
import { colors, pinnieColors, tint } from '../../../theme/theme';
import { useSports } from '../../sports/sportsApi';

/** Fills its parent with the sport's color, fading out downwards, and the sport's icon at `iconSize`. */
const SportBackdrop = ({ sportKey, iconSize, iconStyle }) => {
  const gradientId = useId().replace(/\W/g, '');
  const sport = useSports().get(sportKey);
  const color = pinnieColors[sport.color];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.34} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Icon name={sport.icon} size={iconSize} color={tint(colors.text, 0.16)} style={[styles.icon, iconStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  icon: { position: 'absolute' },
});

export default SportBackdrop;
