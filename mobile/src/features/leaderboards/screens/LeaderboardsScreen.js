import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Loaded, Screen, Stack, Tabs, explain } from '../../../components';
import { useParam } from '../../../navigation';
import MyRank from '../components/MyRank';
import { PodiumSkeleton } from '../components/Podium';
import Ranking from '../components/Ranking';
import ScopeFilters from '../components/ScopeFilters';
import { useLeaderboard } from '../leaderboardsApi';
import { useLeaderboardScope } from '../useLeaderboardScope';
import { useMetrics } from '../useMetrics';

const LeaderboardsScreen = () => {
  const { t } = useTranslation();
  const scope = useLeaderboardScope();
  const { filters, season, sport, leagueId } = scope;
  const [metricValue, setMetricValue] = useParam('metric');
  const { metrics, metric } = useMetrics(sport, metricValue);
  const list = useLeaderboard(filters.data && { season, sport, leagueId, ...metric.params });

  const showHelp = () => explain({ title: t('leaderboards.helpTitle'), body: t('leaderboards.helpBody') });
  const empty = (
    <EmptyState
      icon="podium"
      title={t('leaderboards.empty')}
      body={t('leaderboards.emptyBody')}
      action={{ label: t('leagues.browse'), to: '/leagues' }}
    />
  );

  return (
    <Screen
      title={t('common.menu.leaderboards')}
      icons={
        <IconButton icon="help-circle-outline" tone="muted" label={t('leaderboards.helpTitle')} onPress={showHelp} />
      }
      footer={
        list.data &&
        (list.data.playerCount > 0 || list.data.me.cardPrivate) && <MyRank ranking={list.data} metric={metric} />
      }
    >
      <Loaded read={filters} skeleton={<PodiumSkeleton />}>
        {() => (
          <>
            <Stack gap="none">
              {scope.seasonNames.length > 0 && <ScopeFilters scope={scope} />}
              <Tabs options={metrics} value={metric.value} onChange={setMetricValue} />
            </Stack>
            <Ranking list={list} metric={metric} empty={empty} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default LeaderboardsScreen;
