import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Icon } from '../../../components';
import { colors, pinnieColors } from '../../../theme/theme';
import { useSports } from '../../sports/sportsApi';
import { getTrophyShape } from '../trophyShapes';

const VIEW_BOX_SIZE = 120;
// Overlaps the left half slightly, so that antialiasing leaves no seam.
const MIRROR_TRANSFORM = 'translate(119.6 0) scale(-1 1)';

/** The trophy of the sport with the key `sport`. */
const Trophy = ({ sport: sportKey, size = 88 }) => {
  const sport = useSports().get(sportKey);
  const { paths, iconCenterY, iconSize } = getTrophyShape(sportKey);
  const scale = size / VIEW_BOX_SIZE;
  const half = paths.map(path => <Path key={path} d={path} />);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <G fill={colors.gold}>{half}</G>
        <G transform={MIRROR_TRANSFORM}>
          <G fill={colors.gold}>{half}</G>
          <G fill={colors.attention} opacity={0.5}>
            {half}
          </G>
        </G>
        <Rect x={32} y={98} width={56} height={20} rx={3} fill={colors.track} />
        <Rect x={45} y={105} width={30} height={6} rx={2} fill={pinnieColors[sport.color]} />
      </Svg>
      <View style={[styles.icon, { height: 2 * iconCenterY * scale }]}>
        <Icon name={sport.icon} size={iconSize * scale} tone="onAccent" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});

export default Trophy;
