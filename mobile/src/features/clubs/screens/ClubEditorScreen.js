import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, PagedList, Pinnie, Screen, Table, Text } from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useFormat } from '../../../i18n/useFormat';
import { useClubs } from '../clubsApi';
import ClubSheet from '../components/ClubSheet';

const renderName = club => (
  <>
    <Pinnie name={club.name} color={club.color} />
    <Text variant="strong">{club.name}</Text>
  </>
);

const renderRequestCount = club => (club.requestCount ? <Badge tone="attention" label={club.requestCount} /> : '–');

const ClubEditorScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const clubs = useClubs({ limit: 200 });
  const [isCreating, setCreating] = useState(false);
  const createAction = { icon: 'plus', label: t('clubs.newClub'), onPress: () => setCreating(true) };
  const createCountColumn = (key, title) => ({ key, title, width: 76, align: 'right', sortBy: club => club[key] });
  const columns = [
    { key: 'name', title: t('clubs.club'), render: renderName, sortBy: club => club.name.toLowerCase() },
    {
      key: 'nextEventAt',
      title: t('clubs.nextEvent'),
      wideOnly: true,
      render: club => (club.nextEventAt ? format.when(club.nextEventAt) : '–'),
      sortBy: club => club.nextEventAt,
    },
    { ...createCountColumn('officerCount', t('clubs.officers')), wideOnly: true },
    createCountColumn('memberCount', t('clubs.members')),
    { ...createCountColumn('requestCount', t('clubs.requests')), render: renderRequestCount },
  ];
  const empty = (
    <EmptyState icon="account-group" title={t('clubs.noClubs')} body={t('clubs.editorEmpty')} action={createAction} />
  );

  return (
    <Screen title={t('common.menu.clubs')} subtitle={t('clubs.editorSubtitle')} actions={<Button {...createAction} />}>
      <QueuedWrites record="newClub:" />
      <PagedList list={clubs} empty={empty}>
        {items => (
          <Table label={t('common.menu.clubs')} columns={columns} rows={items} linkOf={club => `/clubs/${club.id}`} />
        )}
      </PagedList>
      {isCreating && <ClubSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
};

export default ClubEditorScreen;
