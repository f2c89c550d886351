import { StyleSheet } from 'react-native';
import { Text } from '../../../components';

const InviteCode = ({ team }) => (
  <Text variant="title" tone="accent" selectable style={styles.code} testID="invite-code">
    {team.inviteCode}
  </Text>
);

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});

export default InviteCode;
