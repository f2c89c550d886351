import { useMyInvitations } from '../recruitingApi';
import InvitationCard from './InvitationCard';

const MyInvitations = () =>
  useMyInvitations().items.map(team => <InvitationCard key={team.id} team={team} to={`/teams/${team.id}`} />);

export default MyInvitations;
