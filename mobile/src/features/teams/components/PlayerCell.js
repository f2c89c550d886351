import { Pinnie, Row, Text } from '../../../components';

/** A player's jersey and name in a table cell, followed by `children`. */
const PlayerCell = ({ player, children }) => (
  <Row gap="md" grow>
    <Pinnie number={player.jerseyNumber} color={player.jerseyColor} />
    <Text variant="strong" lines={2}>
      {player.displayName}
    </Text>
    {children}
  </Row>
);

export default PlayerCell;
