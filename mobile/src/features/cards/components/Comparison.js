import { listRankedMetricKeys } from '@pinnie/rules/stats';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Columns, Grid, Loaded, Pinnie, Skeleton, StatTile, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useSports } from '../../sports/sportsApi';
import { useComparison } from '../cardsApi';
import { formatLevel, getMetricName } from '../cardText';
import ComparisonCard from './ComparisonCard';

const CAREER_FIELDS = ['games', 'wins', 'points', 'sportsmanshipAvg', 'trophyCount', 'achievementCount'];

const listFieldRows = (fields, summaries, t) =>
  fields.map(field => ({
    label: t(`cards.figures.${field}`),
    values: summaries.map(summary => summary[field]),
    decimals: field === 'sportsmanshipAvg' ? 1 : 0,
  }));

const SportComparison = ({ sportKey, summaries }) => {
  const { t } = useTranslation();
  const sport = useSports().get(sportKey);
  const metricRows = listRankedMetricKeys(sport).map(key => ({
    label: t('cards.perGame', { stat: getMetricName(sport, key) }),
    values: summaries.map(summary => summary.metrics.find(metric => metric.key === key)?.average),
    decimals: 1,
  }));
  return (
    <ComparisonCard title={sport.name} rows={[...listFieldRows(['games', 'wins'], summaries, t), ...metricRows]} />
  );
};

const CareerComparison = ({ comparison }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Grid columns={2}>
        {comparison.cards.map((card, index) => (
          <Card key={index} gap="xs" to={`/players/${card.userId}`} style={styles.player}>
            <Pinnie number={card.jerseyNumber} color={card.jerseyColor} size={64} />
            <Text variant="lead" align="center" lines={2}>
              {card.displayName}
            </Text>
            <Text variant="caption" tone="muted" align="center">
              {formatLevel(card.xp)}
            </Text>
          </Card>
        ))}
        {['together', 'against'].map(key => (
          <StatTile
            key={key}
            label={t(`cards.comparison.${key}`)}
            value={comparison[key].games ? format.record(comparison[key]) : '–'}
            note={t('cards.comparison.gameCount', { count: comparison[key].games })}
          />
        ))}
      </Grid>
      <ComparisonCard title={t('cards.lifetime')} rows={listFieldRows(CAREER_FIELDS, comparison.cards, t)} />
    </>
  );
};

const Comparison = ({ userId }) => {
  const { t } = useTranslation();
  const read = useComparison(userId);
  return (
    <Loaded read={read} skeleton={<Skeleton height={160} />}>
      {comparison => (
        <Columns sideFirst sideWidth={400} side={<CareerComparison comparison={comparison} />}>
          <Grid min={320} gap="lg">
            {comparison.sharedSports.map(({ sport, summaries }) => (
              <SportComparison key={sport} sportKey={sport} summaries={summaries} />
            ))}
          </Grid>
          {!comparison.sharedSports.length && (
            <Text tone="muted" align="center">
              {t('cards.comparison.noSharedSport')}
            </Text>
          )}
        </Columns>
      )}
    </Loaded>
  );
};

const styles = StyleSheet.create({ player: { alignItems: 'center' } });

export default Comparison;
