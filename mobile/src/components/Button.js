import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { colors, fonts, maxFontScale, radius, sizes, space, tint, type } from '../theme/theme';
import { useIsSlow } from '../utils/useAfterDelay';
import Icon from './Icon';
import Spinner from './Spinner';
import { usePress } from './usePress';

const KINDS = {
  primary: { fill: colors.accent, ink: colors.onAccent },
  secondary: { fill: colors.raised, ink: colors.text },
  danger: { fill: tint(colors.loss), ink: colors.loss },
  quiet: { fill: colors.clear, ink: colors.accent },
  dashed: { fill: colors.clear, ink: colors.text },
  inverse: { fill: colors.ground, ink: colors.accent },
};

/** Where it is true, buttons share the width of their row. */
export const StretchContext = createContext(false);

/** While the promise from `onPress` is pending, it ignores presses, and after a second it shows a spinner. */
const Button = ({
  label,
  icon,
  kind = 'primary',
  to,
  onPress,
  isBusy,
  disabled,
  grow,
  style,
  accessibilityLabel = label,
}) => {
  const pressing = usePress({ to, onPress, once: true });
  const isSlow = useIsSlow(Boolean(isBusy) || pressing.isBusy);
  const stretches = useContext(StretchContext);
  const { fill, ink } = KINDS[kind];
  const drawIcon = () =>
    isSlow ? <Spinner size={16} color={ink} /> : <Icon name={icon} size={18} color={disabled ? colors.muted : ink} />;
  const hasIcon = Boolean(icon) || isSlow;

  return (
    <PaperButton
      mode="contained"
      accessibilityLabel={accessibilityLabel}
      icon={hasIcon ? drawIcon : undefined}
      buttonColor={fill}
      textColor={ink}
      disabled={disabled}
      maxFontSizeMultiplier={maxFontScale.compact}
      onPress={pressing.press}
      style={[
        styles.button,
        kind === 'dashed' && styles.dashed,
        stretches && styles.stretch,
        grow && styles.grow,
        style,
      ]}
      contentStyle={styles.content}
      labelStyle={[styles.label, hasIcon && styles.labelAfterIcon]}
    >
      {label}
    </PaperButton>
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: radius.button, maxWidth: '100%' },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.muted },
  stretch: { flexGrow: 1 },
  grow: { flex: 1 },
  content: { minHeight: sizes.touch },
  label: { ...type.strong, fontFamily: fonts.bold, marginLeft: space.lg, marginRight: space.lg },
  labelAfterIcon: { marginLeft: space.xxl },
});

export default Button;
