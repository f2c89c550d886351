import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar, Stack, Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { formatAudience } from '../formatAudience';
import KindIcon from './KindIcon';
import NoticeStatusBadge from './NoticeStatusBadge';

const NoticeTable = ({ notices }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const formatReadCount = ({ readCount, recipientCount }) =>
    t('notices.history.readOf', { read: format.number(readCount), total: format.number(recipientCount) });

  const renderTitle = notice => (
    <>
      <KindIcon kind={notice.kind} size={32} />
      <Stack gap="none" grow style={styles.title}>
        <Text variant="strong" lines={2}>
          {notice.title}
        </Text>
        <Text variant="caption" tone="muted" lines={1}>
          {notice.audience ? formatAudience(notice, t, format) : notice.body.split('\n')[0]}
        </Text>
        {!isWide && (
          <Text variant="caption" tone="muted">
            {`${format.when(notice.sentAt)} · ${formatReadCount(notice)}`}
          </Text>
        )}
      </Stack>
    </>
  );
  const renderSentAt = notice => (
    <Stack gap="none" grow>
      <Text>{format.when(notice.sentAt)}</Text>
      <Text variant="caption" tone="muted" lines={1}>
        {notice.senderName ?? 'Pinnie'}
      </Text>
    </Stack>
  );
  const renderReadCount = notice => (
    <Stack gap="xs" grow>
      <Text variant="caption">{formatReadCount(notice)}</Text>
      <ProgressBar label={formatReadCount(notice)} share={notice.readCount / notice.recipientCount} />
    </Stack>
  );

  const columns = [
    { key: 'title', title: t('notices.history.notice'), flex: 3, render: renderTitle },
    {
      key: 'sentAt',
      title: t('notices.history.time'),
      width: 170,
      wideOnly: true,
      render: renderSentAt,
    },
    { key: 'readCount', title: t('notices.history.read'), width: 150, wideOnly: true, render: renderReadCount },
    {
      key: 'status',
      title: t('notices.history.status'),
      width: isWide ? 96 : 72,
      align: 'right',
      render: row => <NoticeStatusBadge status={row.status} />,
    },
  ];
  return (
    <Table
      label={t('common.menu.notices')}
      columns={columns}
      rows={notices}
      linkOf={({ id }) => `/admin/notices/${id}`}
    />
  );
};

const styles = StyleSheet.create({ title: { paddingVertical: space.sm } });

export default NoticeTable;
