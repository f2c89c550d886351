import { MIN_RANKED_GAMES } from '@pinnie/rules/stats';
import { useTranslation } from 'react-i18next';
import { Grid, StatTile } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { getMetricName } from '../cardText';

/** The averages of a sport's first two metrics, and the single-game high of the first. */
const SportHighlights = ({ sport, stats, isSeason }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ high }] = stats.metrics;
  const unrankedNote = stats.games < MIN_RANKED_GAMES && t('cards.unranked', { minimum: MIN_RANKED_GAMES });
  return (
    <Grid columns={3} gap="sm">
      {stats.metrics.slice(0, 2).map(({ key, average, rank }) => (
        <StatTile
          key={key}
          accent
          value={format.number(average, 1)}
          label={t('cards.perGame', { stat: getMetricName(sport, key) })}
          note={rank ? t('cards.campusRank', { rank: format.ordinal(rank) }) : unrankedNote}
        />
      ))}
      <StatTile
        accent
        value={format.number(high?.value)}
        label={t(isSeason ? 'cards.seasonHigh' : 'cards.careerHigh')}
        note={high && format.fullDate(high.startsAt)}
        to={high ? `/games/${high.gameId}` : undefined}
      />
    </Grid>
  );
};

export default SportHighlights;
