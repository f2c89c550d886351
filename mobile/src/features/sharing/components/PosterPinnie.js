import { StyleSheet, View } from 'react-native';
import { Pinnie, Text } from '../../../components';
import { colors } from '../../../theme/theme';

/** A `Pinnie` whose `label` is outside its SVG, since a captured SVG cannot load the app's font on the web. */
const PosterPinnie = ({ label, size, labelColor = colors.onAccent, ...props }) => (
  <View aria-hidden>
    <Pinnie number="" size={size} {...props} />
    <Text
      variant="score"
      align="center"
      color={labelColor}
      allowFontScaling={false}
      style={[styles.label, { top: size * 0.36, fontSize: size * 0.4, lineHeight: size * 0.5 }]}
    >
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({ label: { position: 'absolute', left: 0, right: 0 } });

export default PosterPinnie;
