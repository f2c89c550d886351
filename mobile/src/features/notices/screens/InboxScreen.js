import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, PagedList, Screen, Stack, WaitingBadge } from '../../../components';
import MessageCard from '../components/MessageCard';
import { useInbox, useReadReceipts, useUnreadCount } from '../noticesApi';

const InboxScreen = () => {
  const { t } = useTranslation();
  const inbox = useInbox();
  const unreadCount = useUnreadCount();
  const { isUnread, markRead } = useReadReceipts();

  const icons = (
    <>
      {unreadCount > 0 && (
        <IconButton icon="check-all" tone="accent" label={t('notices.inbox.markAllRead')} onPress={() => markRead()} />
      )}
      <IconButton icon="tune-variant" label={t('notices.inbox.preferences')} to="/settings" />
    </>
  );
  const empty = (
    <EmptyState
      icon="bell-outline"
      title={t('notices.inbox.empty')}
      body={t('notices.inbox.emptyBody')}
      action={{ label: t('leagues.browse'), to: '/leagues' }}
    />
  );

  return (
    <Screen
      narrow
      title={t('common.menu.inbox')}
      subtitle={unreadCount > 0 && t('notices.inbox.unreadCount', { count: unreadCount })}
      badge={<WaitingBadge record="inbox" />}
      icons={icons}
    >
      <PagedList list={inbox} empty={empty}>
        {messages => (
          <Stack gap="sm">
            {messages.map(message => (
              <MessageCard
                key={message.id}
                message={message}
                isUnread={isUnread(message)}
                to={message.link ?? undefined}
                onPress={isUnread(message) ? () => markRead(message.id) : undefined}
              />
            ))}
          </Stack>
        )}
      </PagedList>
    </Screen>
  );
};

export default InboxScreen;
