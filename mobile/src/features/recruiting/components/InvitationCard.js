import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Button, Card, Pinnie, Row, Stack, Tap, Text } from '../../../components';
import MemberWaitingBadge from '../../teams/components/MemberWaitingBadge';
import { useRecruitingActions } from '../recruitingApi';

/** The signed-in user's invitation from `team`. With `to`, its heading is a link. */
const InvitationCard = ({ team, to }) => {
  const { t } = useTranslation();
  const me = useMe();
  const { acceptInvitation, declineInvitation } = useRecruitingActions(team);
  const heading = (
    <Row gap="md">
      <Pinnie name={team.name} color={team.color} size={44} />
      <Stack gap="none" grow>
        <Text variant="lead">{t('recruiting.invitedYou', { team: team.name })}</Text>
        <Text variant="caption" tone="muted">{`${team.leagueName} · ${team.divisionName}`}</Text>
      </Stack>
      <MemberWaitingBadge team={team} userId={me.id} />
    </Row>
  );
  return (
    <Card highlight>
      {to ? <Tap to={to}>{heading}</Tap> : heading}
      <Row>
        <Button grow label={t('recruiting.accept')} onPress={acceptInvitation} />
        <Button grow kind="secondary" label={t('recruiting.decline')} onPress={declineInvitation} />
      </Row>
    </Card>
  );
};

export default InvitationCard;
