import { StyleSheet } from 'react-native';
import { space } from '../theme/theme';
import Card from './Card';
import Text from './Text';

/** One figure with its `label` and a `note`. The `accent` kind is the small tile of a player card. */
const StatTile = ({ label, value, note, accent, ...props }) => (
  <Card gap="none" style={accent && styles.small} {...props}>
    {!accent && <Text tone="muted">{label}</Text>}
    <Text variant={accent ? 'figure' : 'display'} tone={accent ? 'accent' : 'text'} lines={1}>
      {value}
    </Text>
    {accent && <Text variant="label">{label}</Text>}
    {Boolean(note) && (
      <Text variant="caption" tone="muted">
        {note}
      </Text>
    )}
  </Card>
);

const styles = StyleSheet.create({ small: { padding: space.md } });

export default StatTile;
