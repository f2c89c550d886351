import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, Pills, Screen } from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useParam } from '../../../navigation';
import NoticeTable from '../components/NoticeTable';
import { useNotices } from '../staffNoticesApi';

const FILTERS = ['all', 'announcements', 'failed'];

const NoticesScreen = () => {
  const { t } = useTranslation();
  const [filter, setFilter] = useParam('filter', 'all');
  const notices = useNotices(filter);
  const newNotice = { icon: 'bullhorn', label: t('notices.composer.title'), to: '/admin/notices/new' };
  const empty =
    filter === 'failed' ? (
      <EmptyState
        icon="check-all"
        tone="win"
        title={t('notices.history.noFailures')}
        body={t('notices.history.noFailuresBody')}
      />
    ) : (
      <EmptyState
        icon="bullhorn"
        title={t('notices.history.empty')}
        body={t('notices.history.emptyBody')}
        action={newNotice}
      />
    );

  return (
    <Screen
      title={t('common.menu.notices')}
      subtitle={t('notices.history.subtitle')}
      actions={<Button {...newNotice} />}
    >
      <QueuedWrites record="newNotice:" icon="bullhorn" />
      <Pills
        label={t('notices.history.filter')}
        options={FILTERS.map(value => ({ value, label: t(`notices.history.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedList list={notices} empty={empty}>
        {items => <NoticeTable notices={items} />}
      </PagedList>
    </Screen>
  );
};

export default NoticesScreen;
