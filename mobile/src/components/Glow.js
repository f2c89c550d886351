import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme/theme';

/** A faint round light that fills its parent, behind what follows it. */
const Glow = ({ color = colors.accent, opacity = 0.2 }) => {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.glow}>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
};

const styles = StyleSheet.create({ glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });

export default Glow;
