import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, maxFontScale, space } from '../../theme/theme';
import Icon from '../Icon';
import { fieldStyles } from './fieldStyles';

// Android paints this color opaque behind selected text, so there the translucent one of the app theme applies.
const SELECTION_COLOR = Platform.OS === 'android' ? undefined : colors.accent;

/** A bare text box, for use outside a form. `end` stands inside it, after the text. */
const Input = ({ label, icon, end, isInvalid, onFocus, onBlur, style, inputStyle, ...props }) => {
  const [isFocused, setFocused] = useState(false);
  const track = (hasFocus, handler) => event => {
    setFocused(hasFocus);
    handler?.(event);
  };
  return (
    <View
      style={[
        fieldStyles.box,
        isInvalid && fieldStyles.invalid,
        isFocused && fieldStyles.focused,
        end && styles.withEnd,
        style,
      ]}
    >
      {icon && <Icon name={icon} tone={isFocused ? 'accent' : 'muted'} />}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        selectionColor={SELECTION_COLOR}
        maxFontSizeMultiplier={maxFontScale.body}
        keyboardAppearance="dark"
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
        {...props}
      />
      {end}
    </View>
  );
};

const styles = StyleSheet.create({
  withEnd: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 112, paddingVertical: space.md, verticalAlign: 'top' },
});

export default Input;
