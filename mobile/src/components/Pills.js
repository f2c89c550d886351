import xor from 'lodash/xor';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import Icon from './Icon';
import Strip from './Strip';
import Tap from './Tap';
import Text from './Text';

/**
 * A choice among `options`, each `{ value, label, icon, dot }`. With `multiple`, `value` is an array.
 * They scroll sideways on a phone unless told to `wrap`.
 */
const Pills = ({ label, options, value, onChange, multiple, wrap }) => {
  const { isWide } = useLayout();
  const group = { role: multiple ? 'group' : 'radiogroup', 'aria-label': label };
  const pills = options.map(option => {
    const isChosen = multiple ? value.includes(option.value) : value === option.value;
    const tone = isChosen ? 'onAccent' : 'muted';
    const choose = () => onChange(multiple ? xor(value, [option.value]) : option.value);
    return (
      <Tap
        key={String(option.value)}
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={isChosen}
        onPress={choose}
        style={styles.target}
      >
        <View style={[styles.pill, isChosen && styles.chosen]}>
          {option.dot && <View style={[styles.dot, { backgroundColor: option.dot }]} />}
          {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
          <Text variant="strong" tone={tone} lines={1}>
            {option.label}
          </Text>
        </View>
      </Tap>
    );
  });

  return wrap || isWide ? (
    <View style={styles.wrapped} {...group}>
      {pills}
    </View>
  ) : (
    <Strip {...group}>{pills}</Strip>
  );
};

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  target: { maxWidth: '100%', minHeight: sizes.touch, justifyContent: 'center', borderRadius: radius.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touch,
    paddingVertical: 7,
    paddingHorizontal: space.lg - 2,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.accent },
  dot: { width: 10, height: 10, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.raised },
});

export default Pills;
