import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, List, ListRow, PagedList } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import GameStatusBadge from '../../games/components/GameStatusBadge';
import { formatMatchup, formatStatLine } from '../../games/gameText';
import { useSports } from '../../sports/sportsApi';
import { usePlayerGames } from '../playersApi';

const RESULT_TONES = { win: 'win', loss: 'loss', tie: 'muted' };

const ResultBadge = ({ game }) => {
  const { t } = useTranslation();
  if (!game.result) return <GameStatusBadge status={game.status} />;
  const score = game.status === 'final' ? t('scoring.score', game) : t('rules.games.status.forfeit');
  return <Badge tone={RESULT_TONES[game.result]} label={`${t(`common.resultLetters.${game.result}`)} ${score}`} />;
};

const PlayerGames = ({ player }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const sports = useSports();
  const games = usePlayerGames(player.userId);
  const formatDetails = game =>
    [format.date(game.startsAt), game.leagueName, formatStatLine(sports.get(game.sport), game.values)]
      .filter(Boolean)
      .join(' · ');

  return (
    <PagedList
      list={games}
      empty={<EmptyState icon="whistle" title={t('players.noGames')} body={t('players.noGamesBody')} />}
    >
      {items => (
        <List>
          {items.map(game => (
            <ListRow
              key={game.id}
              to={`/games/${game.id}`}
              title={formatMatchup(game)}
              subtitle={formatDetails(game)}
              end={<ResultBadge game={game} />}
            />
          ))}
        </List>
      )}
    </PagedList>
  );
};

export default PlayerGames;
