import { useTranslation } from 'react-i18next';
import { useList, useRead, useSend } from '../../api';
import { usePolling } from '../console/usePolling';

const POLL_INTERVAL_MS = 15_000;
const topics = ['staff:notices'];

export const useNotices = filter => useList('/notices', { params: { filter }, topics });
export const useQuota = () => useRead('/notices/quota', { topics, save: false });
export const useTemplates = () => useRead('/notice-templates', { topics: ['staff:noticeTemplates'] });
export const useAudienceOptions = () => useRead('/notices/audiences', { topics: ['leagues', 'venues', 'classes'] });

// Polled, because read receipts publish no topic: one notice can produce 30,000 of them.
export const useNotice = id => usePolling(useRead(`/notices/${id}`, { topics }), POLL_INTERVAL_MS);

export const useRecipients = (id, filter) =>
  useList(`/notices/${id}/recipients`, { params: { filter }, topics, save: false });

export function useNoticeWrites() {
  const { t } = useTranslation();
  const send = useSend();
  return {
    // Each notice is its own record, so that one awaiting confirmation does not block the next.
    sendNotice: data =>
      send(
        {
          method: 'POST',
          url: '/notices',
          data,
          record: `newNotice:${Date.now()}`,
          label: t('notices.composer.outboxLabel', { title: data.title }),
          perishable: true,
        },
        { done: t('notices.composer.sent') },
      ),
    retryNotice: id =>
      send(
        {
          method: 'POST',
          url: `/notices/${id}/retry`,
          data: {},
          record: `notice:${id}`,
          label: t('notices.history.retryLabel'),
          perishable: true,
        },
        { done: t('notices.history.retrying') },
      ),
    saveTemplate: data =>
      send(
        {
          method: 'POST',
          url: '/notice-templates',
          data,
          record: 'noticeTemplates',
          label: t('notices.templates.save'),
        },
        { done: t('notices.templates.saved') },
      ),
    deleteTemplate: ({ id, title }) =>
      send({
        method: 'DELETE',
        url: `/notice-templates/${id}`,
        record: `noticeTemplate:${id}`,
        label: t('notices.templates.delete', { title }),
      }),
  };
}
