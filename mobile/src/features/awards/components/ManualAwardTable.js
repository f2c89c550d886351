import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { EmptyState, IconButton, PagedList, Table, confirm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { revokeAward, useManualAwards } from '../awardsApi';
import { AchievementCell } from './AchievementTable';

const ManualAwardTable = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSend();
  const list = useManualAwards();

  async function confirmRevoke(award) {
    const isConfirmed = await confirm({
      title: t('awards.manual.revokeTitle', { title: award.title }),
      body: t('awards.manual.revokeBody', { name: award.displayName }),
      action: t('awards.manual.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) await send(revokeAward(award), { done: t('awards.manual.revoked') });
  }

  const columns = [
    {
      key: 'title',
      title: t('awards.achievement'),
      flex: 2.5,
      render: row => <AchievementCell achievement={row} caption={row.note} />,
    },
    { key: 'displayName', title: t('awards.manual.player') },
    {
      key: 'earnedAt',
      title: t('cards.date'),
      width: 120,
      wideOnly: true,
      render: row => format.fullDate(row.earnedAt),
    },
    {
      key: 'revoke',
      title: t('awards.manual.revoke'),
      width: 56,
      align: 'center',
      render: row => (
        <IconButton
          icon="undo"
          tone="muted"
          label={t('awards.writes.revoke', { title: row.title })}
          onPress={() => confirmRevoke(row)}
        />
      ),
    },
  ];
  const emptyState = (
    <EmptyState icon="gift-outline" title={t('awards.manual.empty')} body={t('awards.manual.emptyBody')} />
  );

  return (
    <PagedList list={list} empty={emptyState}>
      {awards => <Table label={t('awards.admin.tabs.manual')} columns={columns} rows={awards} />}
    </PagedList>
  );
};

export default ManualAwardTable;
