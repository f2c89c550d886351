import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme/theme';

/** `share` runs from 0 to 1. */
const ProgressBar = ({ label, share, color = colors.accent, trackColor = colors.track, height = 4 }) => {
  const percent = Math.round(clamp(share || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      <View style={[styles.track, { width: `${percent}%`, height, backgroundColor: color }]} />
    </View>
  );
};

const styles = StyleSheet.create({ track: { alignSelf: 'stretch', borderRadius: radius.pill } });

export default ProgressBar;
