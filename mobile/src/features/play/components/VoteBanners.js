import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';

/** A link to each game in `games` whose player-of-the-game vote the user has not cast. */
const VoteBanners = ({ games }) => {
  const { t } = useTranslation();
  return games.map(game => (
    <Banner
      key={game.id}
      tone="accent"
      icon="star-circle"
      title={t('play.vote')}
      body={`${game.home.name} ${game.homeScore}–${game.awayScore} ${game.away.name}`}
      to={`/games/${game.id}`}
    />
  ));
};

export default VoteBanners;
