import { fold } from '@pinnie/rules/text';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, Loaded, Pinnie, SearchField, Table, Text } from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useAllGroups, useCup } from '../groupsApi';

const GroupDirectory = ({ createAction }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const read = useAllGroups();
  const totalsByGroup = keyBy(useCup().data?.items, 'id');

  const renderName = group => (
    <>
      <Pinnie name={group.name} color={group.color} />
      <Text variant="strong">{group.name}</Text>
      {group.isArchived && <Badge tone="muted" label={t('groups.archived')} />}
    </>
  );
  const formatKind = group => t(`groups.kinds.${group.kind}`);
  const createTotalColumn = (key, title) => ({
    key,
    title,
    width: 110,
    align: 'right',
    render: group => totalsByGroup[group.id]?.[key] ?? '–',
    sortBy: group => totalsByGroup[group.id]?.[key] ?? 0,
  });
  const columns = [
    { key: 'name', title: t('groups.group'), flex: 2, render: renderName, sortBy: group => fold(group.name) },
    { key: 'kind', title: t('groups.kind'), wideOnly: true, render: formatKind, sortBy: formatKind },
    { ...createTotalColumn('leagueCount', t('groups.leaguesThisYear')), wideOnly: true },
    createTotalColumn('points', t('groups.tabs.points')),
  ];

  function renderGroups({ items }) {
    if (!items.length)
      return (
        <EmptyState
          icon="shield-crown"
          title={t('groups.noGroups')}
          body={t('groups.managerEmpty')}
          action={createAction}
        />
      );
    const rows = sortBy(items, 'isArchived').filter(group => fold(group.name).includes(fold(search)));
    return (
      <>
        <SearchField label={t('groups.search')} onSearch={setSearch} />
        {rows.length ? (
          <Table
            label={t('groups.tabs.groups')}
            columns={columns}
            rows={rows}
            linkOf={group => `/groups/${group.id}`}
          />
        ) : (
          <EmptyState title={t('common.noMatches')} action={createAction} />
        )}
      </>
    );
  }

  return (
    <>
      <QueuedWrites record="newGroup:" />
      <Loaded read={read}>{renderGroups}</Loaded>
    </>
  );
};

export default GroupDirectory;
