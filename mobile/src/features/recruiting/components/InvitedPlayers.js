import { useTranslation } from 'react-i18next';
import { IconButton, List, PlayerRow, Section } from '../../../components';
import MemberWaitingBadge from '../../teams/components/MemberWaitingBadge';
import { usePendingPlayers, useRecruitingActions } from '../recruitingApi';

const InvitedPlayers = ({ team }) => {
  const { t } = useTranslation();
  const { cancelInvitation } = useRecruitingActions(team);
  const invitations = usePendingPlayers(team.id).data?.invitations;
  if (!invitations?.length) return null;

  return (
    <Section title={t('recruiting.openInvitations')}>
      <List>
        {invitations.map(player => (
          <PlayerRow
            key={player.userId}
            player={player}
            badge={<MemberWaitingBadge team={team} userId={player.userId} />}
            action={
              <IconButton
                icon="close"
                tone="muted"
                label={t('recruiting.cancelInvitation', { name: player.displayName })}
                onPress={() => cancelInvitation(player)}
              />
            }
          />
        ))}
      </List>
    </Section>
  );
};

export default InvitedPlayers;
