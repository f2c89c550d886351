import { StyleSheet } from 'react-native';
import { colors, space, tint } from '../theme/theme';
import Card from './Card';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

/** A striped message. With `to` or `onPress` it leads somewhere; otherwise `children` stand at its end. */
const Banner = ({ tone = 'attention', icon = 'alert-circle-outline', title, body, children, ...props }) => (
  <Card
    stripe={tone}
    style={[styles.banner, { backgroundColor: tint(colors[tone], 0.1), borderColor: tint(colors[tone], 0.3) }]}
    {...props}
  >
    <Icon name={icon} tone={tone} size={24} />
    <Stack gap="none" grow>
      <Text variant="strong">{title}</Text>
      {Boolean(body) && (
        <Text variant="caption" tone="muted">
          {body}
        </Text>
      )}
    </Stack>
    {props.to || props.onPress ? <Icon name="chevron-right" /> : children}
  </Card>
);

const styles = StyleSheet.create({
  banner: { flexGrow: 0, flexDirection: 'row', alignItems: 'center', padding: space.md },
});

export default Banner;
