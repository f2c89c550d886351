import { computeRate } from '@pinnie/rules/reports';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Columns, Grid, Loaded, Screen, StatTile, Tabs, Text, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import MessageCard from '../components/MessageCard';
import NoticeStatusBadge from '../components/NoticeStatusBadge';
import RecipientList from '../components/RecipientList';
import { formatAudience } from '../formatAudience';
import { useNotice, useNoticeWrites } from '../staffNoticesApi';

const NoticeFigures = ({ notice }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayout();
  return (
    <Grid columns={isCompact ? 2 : 4}>
      <StatTile label={t('notices.history.recipients')} value={format.number(notice.recipientCount)} />
      <StatTile
        label={t('notices.history.read')}
        value={format.number(notice.readCount)}
        note={format.percent(computeRate(notice.readCount, notice.recipientCount))}
      />
      <StatTile label={t('notices.history.byEmail')} value={format.number(notice.emailCount)} />
      <StatTile label={t('notices.delivery.failed')} value={format.number(notice.failedCount)} />
    </Grid>
  );
};

const NoticeDetails = ({ notice }) => {
  const { t } = useTranslation();
  const { retryNotice } = useNoticeWrites();
  const [tab, setTab] = useParam('tab', notice.status === 'failed' ? 'failed' : 'unread');
  const side = (
    <>
      <MessageCard message={notice} />
      {!notice.audience && (
        <Text variant="caption" tone="muted">
          {t('notices.history.sampleNote')}
        </Text>
      )}
    </>
  );

  return (
    <>
      {notice.status === 'failed' && (
        <Banner
          tone="loss"
          title={t('notices.history.failedCount', { count: notice.failedCount })}
          body={t('notices.history.retryHint')}
        >
          <WaitingBadge record={`notice:${notice.id}`} />
          <Button label={t('common.retry')} onPress={() => retryNotice(notice.id)} />
        </Banner>
      )}
      <NoticeFigures notice={notice} />
      <Columns side={side} sideWidth={380} sideFirst>
        <Tabs
          options={['unread', 'failed'].map(value => ({ value, label: t(`notices.delivery.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <RecipientList noticeId={notice.id} filter={tab === 'failed' ? 'failed' : 'unread'} />
      </Columns>
    </>
  );
};

const NoticeScreen = ({ route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useNotice(route.params.id);
  const notice = read.data;

  return (
    <Screen
      title={t('notices.history.notice')}
      subtitle={notice && [formatAudience(notice, t, format), notice.senderName].filter(Boolean).join(' · ')}
      badge={notice && <NoticeStatusBadge status={notice.status} />}
    >
      <Loaded read={read}>{data => <NoticeDetails notice={data} />}</Loaded>
    </Screen>
  );
};

export default NoticeScreen;
