import { addDays, weekdayOf } from '@pinnie/rules/time';
import { StyleSheet } from 'react-native';
import { useFormat } from '../i18n/useFormat';
import { colors, hairline, radius, space } from '../theme/theme';
import Strip from './Strip';
import Tap from './Tap';
import Text from './Text';

/** A rail of date tiles: `count` days starting at `from`, or the given `days`. */
const DateRail = ({
  label,
  from,
  count = 14,
  days = Array.from({ length: count }, (_, i) => addDays(from, i)),
  value,
  onChange,
}) => {
  const format = useFormat();
  return (
    <Strip role="radiogroup" aria-label={label}>
      {days.map(day => {
        const isChosen = day === value;
        return (
          <Tap
            key={day}
            role="radio"
            aria-checked={isChosen}
            label={format.longDate(day)}
            onPress={() => onChange(day)}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <Text variant="badge" tone={isChosen ? 'onAccent' : 'muted'}>
              {format.weekday(weekdayOf(day))}
            </Text>
            <Text variant="heading" tone={isChosen ? 'onAccent' : 'text'}>
              {Number(day.slice(8))}
            </Text>
          </Tap>
        );
      })}
    </Strip>
  );
};

const styles = StyleSheet.create({
  tile: {
    ...hairline,
    minWidth: 54,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent },
});

export default DateRail;
