import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../theme/theme';
import Icon from '../Icon';
import Stack from '../Stack';
import Tap from '../Tap';
import Text from '../Text';

/** A switch whose whole row can be pressed. */
const Toggle = ({ label, hint, value, onChange, disabled }) => (
  <Tap
    role="switch"
    label={label}
    accessibilityHint={hint || undefined}
    aria-checked={Boolean(value)}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <Stack gap="none" grow>
      <Text variant="strong">{label}</Text>
      {Boolean(hint) && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]}>
        {value && <Icon name="check" size={14} tone="accent" />}
      </View>
    </View>
  </Tap>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.track },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  thumbOn: { backgroundColor: colors.onAccent },
});

export default Toggle;
