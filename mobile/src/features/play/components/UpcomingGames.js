import { useTranslation } from 'react-i18next';
import { List, ListRow, Pinnie, Section, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { getTeamName, getVenueName } from '../../games/gameText';

/** The games after the next one, each named by the opponent of the user's team. */
const UpcomingGames = ({ play }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const games = play.upcomingGames.slice(1);
  if (!games.length) return null;

  return (
    <Section title={t('play.upcoming')} link={{ label: t('play.allMyGames'), to: '/scores?tab=mine' }}>
      <List>
        {games.map(game => {
          const opponentSide = play.teamIds.includes(game.homeTeamId) ? 'away' : 'home';
          return (
            <ListRow
              key={game.id}
              to={`/games/${game.id}`}
              start={<Pinnie name={game[opponentSide]?.name} color={game[opponentSide]?.color} />}
              title={`${t('play.versus')} ${getTeamName(game, opponentSide)}`}
              subtitle={`${game.leagueName} · ${getVenueName(game)}`}
              end={
                <Stack gap="none" align="flex-end">
                  <Text variant="strong">{format.day(game.startsAt)}</Text>
                  <Text variant="caption" tone="muted">
                    {format.time(game.startsAt)}
                  </Text>
                </Stack>
              }
            />
          );
        })}
      </List>
    </Section>
  );
};

export default UpcomingGames;
