import { Pinnie, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { getTeamName } from '../gameText';

/** The crest, name, record and rank of the team on one `side` of a matchup. */
const TeamCrest = ({ game, side, size, nameVariant = 'heading', tone, grow }) => {
  const format = useFormat();
  const team = game[side];
  const hasRank = Boolean(team?.rank) && team.wins + team.losses + team.ties > 0;
  return (
    <Stack gap="xs" align="center" grow={grow}>
      <Pinnie name={team?.name} color={team?.color} size={size} />
      <Text variant={nameVariant} tone={tone} align="center" lines={3}>
        {getTeamName(game, side)}
      </Text>
      {hasRank && (
        <Text variant="caption" tone="muted">
          {`${format.record(team)} · ${format.ordinal(team.rank)}`}
        </Text>
      )}
    </Stack>
  );
};

export default TeamCrest;
