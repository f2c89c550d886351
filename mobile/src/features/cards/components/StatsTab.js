import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loaded, Pills, Skeleton } from '../../../components';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import StarterAchievements from '../../awards/components/StarterAchievements';
import { useSports } from '../../sports/sportsApi';
import { useSportStats } from '../cardsApi';
import MetricTable from './MetricTable';
import RecentGamesChart from './RecentGamesChart';
import SportHighlights from './SportHighlights';
import SportTotals from './SportTotals';

const SportOverview = ({ userId, sport }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const read = useSportStats(userId, { sport: sport.key });
  return (
    <Loaded read={read} skeleton={<Skeleton height={140} />}>
      {stats => (
        <>
          <SportHighlights sport={sport} stats={stats} />
          <RecentGamesChart sport={sport} games={stats.recentGames} metricKey={stats.metrics[0].key} />
          <SportTotals title={`${sport.name} · ${t('cards.lifetime')}`} stats={stats} />
          {isWide && <MetricTable sport={sport} metrics={stats.metrics} />}
          <Button
            kind="secondary"
            label={t('cards.openSport')}
            to={`/players/${userId}/sports/${encodeURIComponent(sport.key)}`}
          />
        </>
      )}
    </Loaded>
  );
};

const StatsTab = ({ card, isOwn }) => {
  const { t } = useTranslation();
  const playedSports = card.sports.map(useSports().get);
  const [sportKey, setSportKey] = useParam('sport');
  const sport = playedSports.find(({ key }) => key === sportKey) ?? playedSports[0];

  if (!sport) {
    return (
      <>
        <EmptyState
          icon="flag-checkered"
          title={t(isOwn ? 'cards.ownEmpty' : 'cards.noGames')}
          body={t(isOwn ? 'cards.ownEmptyBody' : 'cards.noGamesBody')}
          action={isOwn && { label: t('leagues.browse'), to: '/leagues' }}
        />
        {isOwn && <StarterAchievements userId={card.userId} />}
      </>
    );
  }
  const options = playedSports.map(({ key, name, icon }) => ({ value: key, label: name, icon }));
  return (
    <>
      <Pills label={t('cards.sport')} options={options} value={sport.key} onChange={setSportKey} />
      <SportOverview userId={card.userId} sport={sport} />
    </>
  );
};

export default StatsTab;
