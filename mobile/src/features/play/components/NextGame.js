import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../components';
import NextGameCard from './NextGameCard';

/** The user's next game, or the empty state that explains why there is none. */
const NextGame = ({ play }) => {
  const { t } = useTranslation();
  const [game] = play.upcomingGames;
  if (game) return <NextGameCard game={game} />;

  if (play.teamIds.length) {
    return (
      <EmptyState
        icon="calendar-blank"
        title={t('play.noGames')}
        body={t('play.noGamesBody')}
        action={{ label: t('play.makePicks'), kind: 'secondary', to: '/picks' }}
      />
    );
  }
  return (
    <EmptyState
      icon="whistle"
      title={t('play.noTeams')}
      body={t('play.noTeamsBody')}
      action={{ label: t('leagues.browse'), to: '/leagues' }}
    >
      <Button kind="quiet" label={t('teams.join.enterCode')} to="/join" />
    </EmptyState>
  );
};

export default NextGame;
