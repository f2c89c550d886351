import { PLAYER_FILTERS, PLAYER_SORTS } from '@pinnie/rules/players';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDownload } from '../../../api';
import { EmptyState, PagedList, Pills, Row, Screen, SearchField, Select, Skeleton, Stack } from '../../../components';
import { useParam } from '../../../navigation';
import { sizes } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import HeaderButton from '../../console/components/HeaderButton';
import { useSports } from '../../sports/sportsApi';
import PlayerTable from '../components/PlayerTable';
import { usePlayers } from '../playersApi';

const PlayerDirectoryScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const download = useDownload();
  const sports = useSports();
  const [query, setQuery] = useParam('q', '');
  const [filter, setFilter] = useParam('filter', '');
  const [sport, setSport] = useParam('sport', '');
  const [sortKey, setSortKey] = useParam('sort', 'name');
  const [order, setOrder] = useParam('order', 'asc');
  const params = {
    q: query || undefined,
    filter: filter || undefined,
    sport: sport || undefined,
    sort: sortKey,
    order,
  };
  const players = usePlayers(params);

  function setSort({ key, descending }) {
    setSortKey(key);
    setOrder(descending ? 'desc' : 'asc');
  }

  const filterOptions = [
    { value: '', label: t('common.all') },
    ...PLAYER_FILTERS.map(value => ({ value, label: t(`players.filters.${value}`) })),
  ];
  const sportOptions = [
    { value: '', label: t('players.allSports'), icon: 'whistle' },
    ...sports.all.map(({ key, name, icon }) => ({ value: key, label: name, icon })),
  ];
  const sortOptions = PLAYER_SORTS.map(value => ({ value, label: t(`players.sortOptions.${value}`) }));
  const exportProps = {
    icon: 'download',
    label: t('common.exportCsv'),
    onPress: () => download('players.csv', '/players/export', params),
  };
  const Toolbar = isWide ? Row : Stack;

  return (
    <Screen title={t('common.menu.players')} icons={<HeaderButton {...exportProps} />}>
      <Stack gap="sm">
        <Toolbar gap="sm">
          <Stack grow={isWide}>
            <SearchField label={t('players.search')} autoCapitalize="none" initial={query} onSearch={setQuery} />
          </Stack>
          <Row style={isWide && styles.wideSelects}>
            <Stack grow>
              <Select label={t('players.sport')} options={sportOptions} value={sport} onChange={setSport} />
            </Stack>
            {!isWide && (
              <Stack grow>
                <Select
                  label={t('players.sortOrder')}
                  options={sortOptions}
                  value={sortKey}
                  onChange={key => setSort({ key, descending: key !== 'name' })}
                />
              </Stack>
            )}
          </Row>
        </Toolbar>
        <Pills label={t('players.filter')} options={filterOptions} value={filter} onChange={setFilter} />
      </Stack>
      <PagedList
        list={players}
        skeleton={<Skeleton count={8} height={56} />}
        empty={<EmptyState icon="account-search" title={t('players.noMatches')} body={t('players.noMatchesHint')} />}
      >
        {items => (
          <PlayerTable players={items} sort={{ key: sortKey, descending: order === 'desc' }} onSort={setSort} />
        )}
      </PagedList>
    </Screen>
  );
};

const styles = StyleSheet.create({ wideSelects: { width: sizes.rail } });

export default PlayerDirectoryScreen;
