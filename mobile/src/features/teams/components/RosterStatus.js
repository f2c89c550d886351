import { useTranslation } from 'react-i18next';
import { Button, Card, Icon, ProgressBar, Row, Text } from '../../../components';
import { colors } from '../../../theme/theme';
import { useTeamActions, useTeamRole } from '../teamsApi';

const StatusLine = ({ icon, tone, label }) => (
  <Row>
    <Icon name={icon} tone={tone} size={18} />
    <Text variant="strong" tone={tone} grow>
      {label}
    </Text>
  </Row>
);

/** Whether the roster is short, eligible or confirmed, for the team's members and staff. */
const RosterStatus = ({ team }) => {
  const { t } = useTranslation();
  const { isMember, isActive, canManage } = useTeamRole(team);
  const { confirmRoster } = useTeamActions(team);
  if (!isActive || !(isMember || canManage)) return null;

  const missingCount = team.minRoster - team.rosterSize;
  if (missingCount > 0) {
    const label = t('teams.roster.short', { count: missingCount });
    return (
      <Card>
        <StatusLine icon="account-alert" tone="attention" label={label} />
        <ProgressBar label={label} share={team.rosterSize / team.minRoster} color={colors.attention} />
      </Card>
    );
  }
  if (team.rosterConfirmedAt)
    return <StatusLine icon="check-decagram" tone="win" label={t('teams.roster.confirmed')} />;
  return (
    <Card>
      <Row>
        <Text grow>{t('teams.roster.eligible')}</Text>
        {canManage && <Button label={t('teams.roster.confirm')} onPress={confirmRoster} />}
      </Row>
    </Card>
  );
};

export default RosterStatus;
