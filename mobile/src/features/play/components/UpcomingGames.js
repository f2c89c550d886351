import { useTranslation } from 'react-i18next';
import { Grid, Section } from '../../../components';
import GameCard from '../../games/components/GameCard';

const UpcomingGames = ({ games }) => {
  const { t } = useTranslation();
  if (!games.length) return null;
  return (
    <Section title={t('play.upcoming')} link={{ label: t('play.allMyGames'), to: '/scores?tab=mine' }}>
      <Grid min={280}>
        {games.map(game => (
          <GameCard key={game.id} game={game} showLeague />
        ))}
      </Grid>
    </Section>
  );
};

export default UpcomingGames;
