import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { useOpenGames } from '../picksApi';
import PickPanel from './PickPanel';

/** The pick for the next game of a division, or of the whole league when there is no `divisionId`. */
const LeaguePick = ({ league, divisionId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [game] = useOpenGames({ leagueId: league.id, divisionId, limit: 1 }).items;
  if (!game) return null;
  return (
    <PickPanel
      game={game}
      storedSummary={game.picks}
      title={t('picks.whoWins')}
      subtitle={format.when(game.startsAt)}
      to={`/games/${game.id}`}
    />
  );
};

export default LeaguePick;
