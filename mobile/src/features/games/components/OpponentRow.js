import { otherSide, sideOf } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { ListRow, Pinnie, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { getTeamName, getVenueName } from '../gameText';

/** An upcoming `game`, named by the opponent of the team `teamId`. `note` precedes the venue. */
const OpponentRow = ({ game, teamId, note }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const opponentSide = otherSide(sideOf(game, teamId));
  return (
    <ListRow
      to={`/games/${game.id}`}
      start={<Pinnie name={game[opponentSide]?.name} color={game[opponentSide]?.color} size={34} />}
      title={`${t('games.versus')} ${getTeamName(game, opponentSide)}`}
      subtitle={`${note} · ${getVenueName(game)}`}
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
};

export default OpponentRow;
