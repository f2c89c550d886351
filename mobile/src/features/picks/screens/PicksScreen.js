import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Pills, Screen, Tabs } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import MyRank from '../../leaderboards/components/MyRank';
import { PodiumSkeleton } from '../../leaderboards/components/Podium';
import Ranking from '../../leaderboards/components/Ranking';
import { useLeaderboardFilters } from '../../leaderboards/leaderboardsApi';
import { OpenGameList, PickedGameList } from '../components/PickLists';
import { usePicksTable } from '../picksApi';

const TABS = ['open', 'mine', 'table'];

const PicksScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const [tab, setTab] = useParam('tab', 'open');
  const filters = useLeaderboardFilters();
  const [season, setSeason] = useParam('season', filters.data?.seasons[0]?.name);
  const table = usePicksTable(tab === 'table' && filters.data ? { season } : undefined);

  const pickAction = { label: t('picks.tabs.open'), onPress: () => setTab('open') };
  const metric = {
    label: t('picks.correct'),
    countLabel: t('common.menu.picks'),
    rateLabel: t('picks.accuracy'),
    formatValue: entry => format.number(entry.value),
    formatRate: entry => format.percent(entry.value / entry.gameCount),
    formatDetail: entry => t('picks.record', { correct: entry.value, total: entry.gameCount }),
  };
  const emptyTable = (
    <EmptyState icon="podium" title={t('picks.emptyTable')} body={t('picks.rules')} action={pickAction} />
  );

  return (
    <Screen
      title={t('common.menu.picks')}
      subtitle={t('picks.subtitle')}
      footer={tab === 'table' && table.data && <MyRank ranking={table.data} metric={metric} />}
    >
      <Tabs options={TABS.map(value => ({ value, label: t(`picks.tabs.${value}`) }))} value={tab} onChange={setTab} />
      {tab === 'open' && <OpenGameList />}
      {tab === 'mine' && <PickedGameList emptyAction={pickAction} />}
      {tab === 'table' && (
        <Loaded read={filters} skeleton={<PodiumSkeleton />}>
          {({ seasons }) => (
            <>
              {seasons.length > 0 && (
                <Pills
                  label={t('leaderboards.season')}
                  options={seasons.map(({ name }) => ({ value: name, label: name }))}
                  value={season}
                  onChange={setSeason}
                />
              )}
              <Ranking list={table} metric={metric} empty={emptyTable} />
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
};

export default PicksScreen;
