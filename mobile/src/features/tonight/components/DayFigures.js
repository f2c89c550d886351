import { isCalledOff, isFinished } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { Grid, StatTile } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';

/** Renders dashes while `board` is undefined, so that the layout does not shift when the day changes. */
const DayFigures = ({ board, isToday }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide, isCompact } = useLayout();
  const { games, checkIns, missingScores, forfeitRates = [] } = board ?? {};
  const countGames = predicate => games?.filter(predicate).length;
  const [currentSeason, previousSeason] = forfeitRates;

  const notes = board && {
    games: t(countGames(isCalledOff) ? 'tonight.figures.gamesCalledOffNote' : 'tonight.figures.gamesNote', {
      final: countGames(isFinished),
      live: countGames(game => game.status === 'in_progress'),
      calledOff: countGames(isCalledOff),
    }),
    checkIns: checkIns.rosterCount
      ? t('tonight.figures.checkInsNote', { total: checkIns.rosterCount })
      : t('tonight.figures.notStarted'),
    missingScores: missingScores.count
      ? t('tonight.figures.oldest', { date: format.date(missingScores.oldestAt) })
      : t('tonight.figures.upToDate'),
    forfeitRate: previousSeason
      ? t('tonight.figures.previousRate', {
          rate: format.percent(previousSeason.rate, 1),
          season: previousSeason.season,
        })
      : (currentSeason?.season ?? t('tonight.figures.noResults')),
  };
  const getTileProps = key => ({ label: t(`tonight.figures.${key}`), note: notes ? notes[key] : t('common.loading') });

  return (
    <Grid columns={isCompact ? 2 : 4} gap={isWide ? 'lg' : 'md'}>
      <StatTile
        {...getTileProps('games')}
        label={t(isToday ? 'tonight.figures.gamesTonight' : 'tonight.figures.games')}
        value={format.number(countGames(game => !isCalledOff(game)))}
      />
      <StatTile {...getTileProps('checkIns')} value={format.number(checkIns?.checkedInCount)} />
      <StatTile
        {...getTileProps('missingScores')}
        value={format.number(missingScores?.count)}
        to="/admin/scores?tab=missing"
      />
      <StatTile {...getTileProps('forfeitRate')} value={format.percent(currentSeason?.rate, 1)} to="/admin/reports" />
    </Grid>
  );
};

export default DayFigures;
