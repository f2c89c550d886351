import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../api';
import { Glow, Pinnie, Row, Text } from '../../../components';
import { colors, hairline, space } from '../../../theme/theme';
import MeshPattern from '../../cards/components/MeshPattern';

/** The 4:5 frame of a shared image: black with a glow of `color`, or with `isFilled`, all `color` with black text. */
const Poster = ({ ref, eyebrow, color = colors.accent, isFilled, children }) => {
  const { school } = useMe();
  const textColor = isFilled ? colors.onAccent : colors.text;
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={[styles.poster, isFilled && { backgroundColor: color }]}>
        <MeshPattern color={textColor} opacity={isFilled ? 0.09 : 0.06} />
        {!isFilled && (
          <View style={styles.glow}>
            <Glow color={color} opacity={0.3} />
          </View>
        )}
        <Text variant="badge" color={isFilled ? textColor : color} align="center">
          {eyebrow}
        </Text>
        <View style={styles.content}>{children}</View>
        <Row gap="xs">
          <Pinnie number="" size={18} fill={isFilled ? textColor : colors.accent} />
          <Text variant="heading" color={textColor}>
            Pinnie
          </Text>
          <Text variant="label" color={textColor} align="right" lines={1} grow>
            {school.name}
          </Text>
        </Row>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { ...hairline, width: '100%', maxWidth: 342, alignSelf: 'center' },
  poster: { minHeight: 425, gap: space.md, padding: space.xl, backgroundColor: colors.ground },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 300 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
});

export default Poster;
