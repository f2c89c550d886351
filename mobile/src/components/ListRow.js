import { StyleSheet, View } from 'react-native';
import { colors, space, tint } from '../theme/theme';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Tap from './Tap';
import Text from './Text';

/**
 * One line of a `List`. `start` and `end` stand either side of the text, inside what is pressed. `action` is a
 * separate control after it. `highlight` tints the row that is mine.
 */
const ListRow = ({ title, subtitle, start, badge, end, action, highlight, to, onPress, ...props }) => {
  const isPressable = Boolean(to || onPress);
  const Body = isPressable ? Tap : View;
  return (
    <Row gap="none" style={highlight && styles.highlight}>
      <Body style={styles.body} {...(isPressable && { to, onPress })} {...props}>
        {start}
        <Stack gap="none" grow>
          <Row>
            <Text variant="strong" lines={2}>
              {title}
            </Text>
            {badge}
          </Row>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </Stack>
        {end}
        {to && !end && !action && <Icon name="chevron-right" tone="muted" />}
      </Body>
      {action && <Row style={styles.action}>{action}</Row>}
    </Row>
  );
};

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  highlight: { backgroundColor: tint(colors.accent, 0.08) },
  action: { paddingRight: space.sm },
});

export default ListRow;
