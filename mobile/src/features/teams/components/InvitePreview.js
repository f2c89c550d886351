import { useTranslation } from 'react-i18next';
import { Pinnie, Row, Text } from '../../../components';
import { useNightsLabel } from '../useNightsLabel';
import CrestCard from './CrestCard';

const MAX_JERSEYS = 8;

/** The team that an invite code belongs to, or instructions while `team` is undefined. */
const InvitePreview = ({ team }) => {
  const { t } = useTranslation();
  const getNightsLabel = useNightsLabel();
  if (!team) {
    return (
      <CrestCard placeholder={t('teams.join.placeholder')}>
        <Text tone="muted" align="center">
          {t('teams.join.instructions')}
        </Text>
      </CrestCard>
    );
  }

  const captain = team.members.find(member => member.isCaptain);
  const rosterDetails = [
    captain && t('teams.captainName', { name: captain.displayName }),
    t('teams.rosterSize', { size: team.rosterSize, max: team.maxRoster }),
  ];
  return (
    <CrestCard name={team.name} color={team.color}>
      <Text align="center">
        {[team.leagueName, team.divisionName, getNightsLabel(team.nights)].filter(Boolean).join(' · ')}
      </Text>
      <Row gap="xs">
        {team.members.slice(0, MAX_JERSEYS).map(member => (
          <Pinnie key={member.userId} number={member.jerseyNumber} color={team.color} />
        ))}
      </Row>
      <Text variant="caption" tone="muted" align="center">
        {rosterDetails.filter(Boolean).join(' · ')}
      </Text>
    </CrestCard>
  );
};

export default InvitePreview;
