import { StyleSheet, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { pinnieColors } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { useReducedMotion } from '../../../utils/useReducedMotion';

const PIECE_COUNT = 70;
const PIECE_COLORS = Object.values(pinnieColors);

const Confetti = () => {
  const { width } = useLayout();
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.layer]}>
      <ConfettiCannon fadeOut count={PIECE_COUNT} colors={PIECE_COLORS} origin={{ x: width / 2, y: -20 }} />
    </View>
  );
};

const styles = StyleSheet.create({ layer: { overflow: 'hidden', pointerEvents: 'none' } });

export default Confetti;
