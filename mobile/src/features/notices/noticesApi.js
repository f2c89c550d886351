import { useTranslation } from 'react-i18next';
import { useList, useRead, useSend, useWaiting } from '../../api';

export const useUnreadCount = () => useRead('/me/inbox/unread', { topics: ['inbox'] }).data?.count ?? 0;

export const useInbox = () => useList('/me/inbox', { topics: ['inbox'] });

/** Returns `markRead(id)`, which marks every message without an `id`, and `isUnread(message)`, which counts queued writes. */
export function useReadReceipts() {
  const { t } = useTranslation();
  const send = useSend();
  const writes = useWaiting('inbox');
  const coversMessage = (write, message) =>
    write.data.id ? write.data.id === message.id : write.madeAt >= Date.parse(message.sentAt);

  return {
    isUnread: message => !message.readAt && !writes.some(write => coversMessage(write, message)),
    markRead: id =>
      send({
        method: 'POST',
        url: '/me/inbox/read',
        data: { id },
        record: 'inbox',
        label: t('notices.inbox.markRead'),
      }),
  };
}
