import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../theme/theme';
import Strip from './Strip';
import Tap from './Tap';
import Text from './Text';

/** Underline tabs. Each of `options` is `{ value, label }`. */
const Tabs = ({ options, value, onChange }) => (
  <View style={styles.bar}>
    <Strip role="tablist" contentContainerStyle={styles.content}>
      {options.filter(Boolean).map((option, index) => {
        const isChosen = option.value === value;
        return (
          <Fragment key={option.value}>
            {index > 0 && <View style={styles.spacer} />}
            <Tap
              role="tab"
              aria-selected={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isChosen && styles.chosen]}
            >
              <Text variant="strong" tone={isChosen ? 'accent' : 'muted'}>
                {option.label}
              </Text>
            </Tap>
          </Fragment>
        );
      })}
    </Strip>
  </View>
);

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderColor: colors.border },
  content: { flexGrow: 1 },
  // The gaps narrow before the bar scrolls, since nothing signals a tab that is wholly out of view.
  spacer: { flexGrow: 1, width: space.sm, maxWidth: space.xl },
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
