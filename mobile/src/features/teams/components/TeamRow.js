import { ListRow, Pinnie } from '../../../components';

/** A `ListRow` with a team's crest and name. It opens the team's page unless it has an `onPress`. */
const TeamRow = ({ team, ...props }) => (
  <ListRow
    start={<Pinnie name={team.name} color={team.color} size={34} />}
    title={team.name}
    to={props.onPress ? undefined : `/teams/${team.id}`}
    {...props}
  />
);

export default TeamRow;
