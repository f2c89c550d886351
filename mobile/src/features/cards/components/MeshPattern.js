import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { colors } from '../../../theme/theme';

/** A grid of dots that fills its parent, behind its siblings. */
const MeshPattern = ({ color = colors.onAccent, opacity = 0.09 }) => {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={9} height={9} patternUnits="userSpaceOnUse">
            <Circle cx={4.5} cy={4.5} r={1.4} fill={color} fillOpacity={opacity} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });

export default MeshPattern;
