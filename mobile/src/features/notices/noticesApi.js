import { useRead } from '../../api';

export const useUnreadCount = () => useRead('/me/inbox/unread', { topics: ['inbox'] }).data?.count ?? 0;
