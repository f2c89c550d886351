import { sideOf } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { List, Section } from '../../../components';
import OpponentRow from '../../games/components/OpponentRow';

/** The games after the next one, each named by the opponent of the user's team. */
const UpcomingGames = ({ play }) => {
  const { t } = useTranslation();
  const games = play.upcomingGames.slice(1);
  if (!games.length) return null;

  return (
    <Section title={t('play.upcoming')} link={{ label: t('play.allMyGames'), to: '/scores?tab=mine' }}>
      <List>
        {games.map(game => (
          <OpponentRow
            key={game.id}
            game={game}
            teamId={play.teamIds.find(teamId => sideOf(game, teamId))}
            note={game.leagueName}
          />
        ))}
      </List>
    </Section>
  );
};

export default UpcomingGames;
