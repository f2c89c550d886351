import { Pinnie, Stack, Text } from '../../../components';

/** A team's crest, name and an optional `note`, for a table cell or a row. */
const TeamLabel = ({ team, note }) => (
  <>
    <Pinnie name={team.name} color={team.color} size={26} />
    <Stack gap="none" grow>
      <Text variant="strong" lines={3}>
        {team.name}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </Stack>
  </>
);

export default TeamLabel;
