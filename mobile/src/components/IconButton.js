import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../theme/theme';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

/** An icon to press, which `label` names. `count` puts a red number on its corner. */
const IconButton = ({ icon, tone, count, filled, style, ...props }) => (
  <Tap style={[styles.button, filled && styles.filled, style]} {...props}>
    <Icon name={icon} tone={tone} size={24} />
    {count > 0 && (
      <View style={styles.count}>
        <Text variant="badge" tone="onAccent">
          {count > 99 ? '99+' : count}
        </Text>
      </View>
    )}
  </Tap>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  filled: { backgroundColor: colors.raised },
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    padding: 2,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.loss,
  },
});

export default IconButton;
