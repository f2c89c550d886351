import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme/theme';

/** The box that typed and picked values sit in. */
export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.loss },
});
