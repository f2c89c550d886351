import { WaitingBadge } from '../../../components';
import { getMemberRecord } from '../teamsApi';

const MemberWaitingBadge = ({ team, userId }) => <WaitingBadge record={getMemberRecord(team.id, userId)} />;

export default MemberWaitingBadge;
