import { useTranslation } from 'react-i18next';
import { Badge, Button } from '../../../components';
import MemberWaitingBadge from '../../teams/components/MemberWaitingBadge';
import { useRecruitingActions } from '../recruitingApi';

const InviteButton = ({ team, player }) => {
  const { t } = useTranslation();
  const { invitePlayer } = useRecruitingActions(team);
  if (player.isInvited) return <Badge icon="check" label={t('recruiting.invited')} />;
  return (
    <>
      <MemberWaitingBadge team={team} userId={player.userId} />
      <Button
        kind="quiet"
        label={t('recruiting.invite')}
        accessibilityLabel={t('recruiting.inviteName', { name: player.displayName })}
        onPress={() => invitePlayer(player)}
      />
    </>
  );
};

export default InviteButton;
