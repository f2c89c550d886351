import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { EmptyState, Grid, PagedList, Pills, Screen, SearchField, Skeleton } from '../../../components';
import { useParam } from '../../../navigation';
import InboxBell from '../../notices/components/InboxBell';
import { useClubs } from '../clubsApi';
import ClubCard from '../components/ClubCard';

const ClubsScreen = () => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useParam('filter', 'all');
  const clubs = useClubs({ q: search, mine: filter === 'mine' || undefined });
  const filters = ['all', 'mine'].map(value => ({ value, label: t(`clubs.filters.${value}`) }));

  function getEmptyStateProps() {
    if (search) return { icon: 'magnify', title: t('common.noMatches'), body: t('clubs.noMatchesBody') };
    if (filter === 'mine')
      return { title: t('clubs.noOwnClubs'), action: { label: t('clubs.browse'), onPress: () => setFilter('all') } };
    const action = isAdmin && { label: t('clubs.manage'), to: '/admin/clubs' };
    return { title: t('clubs.noClubs'), body: t('clubs.noClubsBody'), action };
  }

  return (
    <Screen large title={t('common.menu.clubs')} icons={<InboxBell />}>
      <SearchField label={t('clubs.search')} onSearch={setSearch} />
      <Pills label={t('clubs.filterLabel')} options={filters} value={filter} onChange={setFilter} />
      <PagedList
        list={clubs}
        skeleton={<Skeleton height={156} />}
        empty={<EmptyState icon="account-group" {...getEmptyStateProps()} />}
      >
        {items => (
          <Grid>
            {items.map(club => (
              <ClubCard key={club.id} club={club} />
            ))}
          </Grid>
        )}
      </PagedList>
    </Screen>
  );
};

export default ClubsScreen;
