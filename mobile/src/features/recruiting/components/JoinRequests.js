import { useTranslation } from 'react-i18next';
import { Button, IconButton, List, PlayerRow, Section } from '../../../components';
import MemberWaitingBadge from '../../teams/components/MemberWaitingBadge';
import { usePendingPlayers, useRecruitingActions } from '../recruitingApi';
import { useAvailabilityLabel } from '../useAvailabilityLabel';

const JoinRequests = ({ team }) => {
  const { t } = useTranslation();
  const getAvailabilityLabel = useAvailabilityLabel();
  const { acceptRequest, declineRequest } = useRecruitingActions(team);
  const requests = usePendingPlayers(team.id).data?.requests;
  if (!requests?.length) return null;

  return (
    <Section title={t('recruiting.requests')}>
      <List>
        {requests.map(player => (
          <PlayerRow
            key={player.userId}
            player={player}
            subtitle={getAvailabilityLabel(player)}
            badge={<MemberWaitingBadge team={team} userId={player.userId} />}
            action={
              <>
                <Button
                  label={t('recruiting.accept')}
                  accessibilityLabel={t('recruiting.acceptName', { name: player.displayName })}
                  onPress={() => acceptRequest(player)}
                />
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('recruiting.declineName', { name: player.displayName })}
                  onPress={() => declineRequest(player)}
                />
              </>
            }
          />
        ))}
      </List>
    </Section>
  );
};

export default JoinRequests;
