import { StyleSheet } from 'react-native';
import { space } from '../theme/theme';
import Button from './Button';
import Card from './Card';
import IconDisc from './IconDisc';
import Text from './Text';

/** Says why there is nothing here, and what to do next. `action` holds a Button's props. */
const EmptyState = ({ icon = 'magnify', tone, title, body, action, children }) => (
  <Card style={styles.empty}>
    <IconDisc icon={icon} tone={tone} size={56} />
    <Text variant="heading" align="center">
      {title}
    </Text>
    {Boolean(body) && (
      <Text tone="muted" align="center" style={styles.body}>
        {body}
      </Text>
    )}
    {action && <Button {...action} />}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.section },
  body: { maxWidth: 380 },
});

export default EmptyState;
