import { useTranslation } from 'react-i18next';
import { EmptyState, Grid, PagedList, Skeleton } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useOpenGames, usePickedGames } from '../picksApi';
import PickPanel from './PickPanel';

const PickList = ({ list, empty }) => {
  const { t } = useTranslation();
  const format = useFormat();

  function formatTitle(game) {
    if (game.status === 'scheduled') return format.when(game.startsAt);
    const status = t(`rules.games.status.${game.status}`);
    return game.homeScore === null ? status : `${status} · ${game.homeScore}–${game.awayScore}`;
  }

  function formatSubtitle(game) {
    const showsRecords = game.status === 'scheduled' && game.home && game.away;
    const detail = showsRecords
      ? t('games.matchup', { home: format.record(game.home), away: format.record(game.away) })
      : format.day(game.startsAt);
    return `${game.leagueName} · ${detail}`;
  }

  return (
    <PagedList list={list} empty={empty} skeleton={<Skeleton height={132} />}>
      {games => (
        <Grid>
          {games.map(game => (
            <PickPanel
              key={game.id}
              game={game}
              storedSummary={game.picks}
              title={formatTitle(game)}
              subtitle={formatSubtitle(game)}
              to={`/games/${game.id}`}
            />
          ))}
        </Grid>
      )}
    </PagedList>
  );
};

export const OpenGameList = () => {
  const { t } = useTranslation();
  const action = { label: t('scoreboard.allScores'), to: '/scores' };
  const empty = (
    <EmptyState icon="calendar-blank" title={t('picks.noGames')} body={t('picks.noGamesBody')} action={action} />
  );
  return <PickList list={useOpenGames()} empty={empty} />;
};

export const PickedGameList = ({ emptyAction }) => {
  const { t } = useTranslation();
  const empty = (
    <EmptyState
      icon="checkbox-marked-circle-outline"
      title={t('picks.noPicks')}
      body={t('picks.rules')}
      action={emptyAction}
    />
  );
  return <PickList list={usePickedGames()} empty={empty} />;
};
