import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../theme/theme';
import Strip from './Strip';
import Tap from './Tap';
import Text from './Text';

/** Underline tabs. Each of `options` is `{ value, label }`. */
const Tabs = ({ options, value, onChange }) => (
  <View style={styles.bar}>
    <Strip role="tablist" gap="xl">
      {options.filter(Boolean).map(option => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isChosen && styles.chosen]}
          >
            <Text variant="strong" tone={isChosen ? 'accent' : 'muted'}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </Strip>
  </View>
);

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderColor: colors.border },
  tab: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.accent },
});

export default Tabs;
