import { Pressable, StyleSheet } from 'react-native';
import { usePress } from './usePress';

const TOGGLED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

/** Anything that can be pressed. With `to` it is a link to that path of the app. */
const Tap = ({ to, inOwnTab, onPress, label, disabled, role = to ? 'link' : 'button', style, ...props }) => {
  const { press } = usePress({ to, inOwnTab, onPress });
  // The web's Pressable answers to Space only as a button.
  const pressOnSpace = event => {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      role={role}
      href={to}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onKeyDown={TOGGLED_BY_SPACE.includes(role) && !disabled ? pressOnSpace : undefined}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(1.15)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

export default Tap;
