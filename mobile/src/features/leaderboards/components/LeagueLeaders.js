import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addressOf } from '../../../api/readsApi';
import { Button, Card, EmptyState, Loaded, Pills, Stack } from '../../../components';
import { useLeaderboard } from '../leaderboardsApi';
import { useMetrics } from '../useMetrics';
import MyRank from './MyRank';
import { PodiumSkeleton } from './Podium';
import { PODIUM_SIZE, PlayerPodium, RankingRows } from './Ranking';

const LEADER_COUNT = 10;

const LeagueLeaders = ({ league }) => {
  const { t } = useTranslation();
  const [metricValue, setMetricValue] = useState();
  const { metrics, metric } = useMetrics(league.sport, metricValue);
  const list = useLeaderboard({ leagueId: league.id, limit: LEADER_COUNT, ...metric.params });
  const fullPath = addressOf('/leaderboards', { season: league.season, leagueId: league.id, metric: metric.value });

  return (
    <Stack>
      <Pills label={t('leaderboards.rankBy')} options={metrics} value={metric.value} onChange={setMetricValue} />
      <Loaded read={list} skeleton={<PodiumSkeleton />}>
        {ranking =>
          ranking.items.length ? (
            <>
              <PlayerPodium entries={ranking.items} metric={metric} />
              {ranking.me.gameCount > 0 && (
                <Card highlight>
                  <MyRank ranking={ranking} metric={metric} />
                </Card>
              )}
              <RankingRows entries={ranking.items.slice(PODIUM_SIZE)} metric={metric} />
              <Button kind="secondary" label={t('leaderboards.seeAll')} to={fullPath} />
            </>
          ) : (
            <EmptyState icon="podium" title={t('leaderboards.empty')} body={t('leaderboards.emptyBody')} />
          )
        }
      </Loaded>
    </Stack>
  );
};

export default LeagueLeaders;
