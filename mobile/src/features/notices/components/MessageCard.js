import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius } from '../../../theme/theme';
import KindIcon from './KindIcon';

const MessageCard = ({ message, isUnread, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card highlight={isUnread} {...props}>
      <Row gap="md" align="flex-start">
        <KindIcon kind={message.kind} size={40} />
        <Stack gap="xs" grow>
          <Text variant="lead">{message.title}</Text>
          {Boolean(message.body) && <Text tone={isUnread ? 'text' : 'muted'}>{message.body}</Text>}
          <Text variant="caption" tone="muted">
            {format.when(message.sentAt)}
          </Text>
        </Stack>
        <Row gap="xs" style={styles.markers}>
          {isUnread && <View role="img" aria-label={t('notices.inbox.unread')} style={styles.unreadDot} />}
          {Boolean(props.to) && <Icon name="chevron-right" tone="muted" />}
        </Row>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  markers: { minHeight: 22 },
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
});

export default MessageCard;
