import { FANTASY_METRIC } from '@pinnie/rules/stats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, EmptyState, Loaded, Pills, Screen, Skeleton } from '../../../components';
import { useParam } from '../../../navigation';
import { useSports } from '../../sports/sportsApi';
import { useCard, useSportStats } from '../cardsApi';
import { getMetricName } from '../cardText';
import GameLog from '../components/GameLog';
import MetricTable from '../components/MetricTable';
import RecentGamesChart from '../components/RecentGamesChart';
import SeasonTable from '../components/SeasonTable';
import SportHighlights from '../components/SportHighlights';
import SportTotals from '../components/SportTotals';

const SportDetails = ({ userId, sport, season, stats }) => {
  const { t } = useTranslation();
  const [metricKey, setMetricKey] = useState(FANTASY_METRIC);
  if (!stats.games) return <EmptyState icon={sport.icon} title={t('cards.noGames')} body={t('cards.noGamesBody')} />;

  const metricKeys = [FANTASY_METRIC, ...sport.stats.map(stat => stat.key)];
  const metricOptions = metricKeys.map(value => ({ value, label: getMetricName(sport, value) }));
  const side = (
    <>
      <SportTotals title={season || t('cards.lifetime')} stats={stats} />
      <SportHighlights sport={sport} stats={stats} isSeason={Boolean(season)} />
      <MetricTable sport={sport} metrics={stats.metrics} />
      {stats.seasons.length > 1 && <SeasonTable seasons={stats.seasons} selectedSeason={season} />}
    </>
  );
  return (
    <Columns sideFirst sideWidth={380} side={side}>
      <RecentGamesChart sport={sport} games={stats.recentGames} metricKey={metricKey}>
        <Pills label={t('cards.stat')} options={metricOptions} value={metricKey} onChange={setMetricKey} />
      </RecentGamesChart>
      <GameLog userId={userId} sport={sport} season={season} />
    </Columns>
  );
};

const PlayerSportScreen = ({ route }) => {
  const { t } = useTranslation();
  const userId = route.params.id;
  const sport = useSports().get(route.params.sport);
  const [season, setSeason] = useParam('season', '');
  const card = useCard(userId).data;
  const read = useSportStats(userId, { sport: sport.key, season }, { keepPrevious: true });
  const seasonOptions = [
    { value: '', label: t('cards.lifetime') },
    ...(read.data?.seasons ?? []).map(row => ({ value: row.season, label: row.season })),
  ];
  return (
    <Screen title={sport.name || t('cards.tabs.stats')} eyebrow={card?.displayName}>
      <Loaded read={read} skeleton={<Skeleton height={160} />}>
        {stats => (
          <>
            <Pills label={t('cards.season')} options={seasonOptions} value={season} onChange={setSeason} />
            <SportDetails userId={userId} sport={sport} season={season} stats={stats} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default PlayerSportScreen;
