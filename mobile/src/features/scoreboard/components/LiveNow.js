import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Grid, Section, Strip } from '../../../components';
import { space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import GameCard from '../../games/components/GameCard';
import { useGames } from '../../games/gamesApi';

const GAME_LIMIT = 6;
const CARD_WIDTH = 288;

/** The games in progress on campus, except `excludedGameId`. Several cards scroll horizontally on a phone. */
const LiveNow = ({ excludedGameId }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { items } = useGames({ status: 'in_progress', order: 'desc', limit: GAME_LIMIT });
  const games = items.filter(game => game.id !== excludedGameId);
  if (!games.length) return null;

  return (
    <Section title={t('scoreboard.liveNow')} link={{ label: t('scoreboard.allScores'), to: '/scores' }}>
      {isWide || games.length === 1 ? (
        <Grid columns={Math.min(games.length, 2)}>
          {games.map(game => (
            <GameCard key={game.id} game={game} showLeague />
          ))}
        </Grid>
      ) : (
        <Strip gap="md" snapToInterval={CARD_WIDTH + space.md} decelerationRate="fast">
          {games.map(game => (
            <View key={game.id} style={{ width: CARD_WIDTH }}>
              <GameCard game={game} showLeague />
            </View>
          ))}
        </Strip>
      )}
    </Section>
  );
};

export default LiveNow;
