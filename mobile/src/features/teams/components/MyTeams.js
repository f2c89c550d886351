import { useTranslation } from 'react-i18next';
import { Badge, List, Section, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useMyTeams } from '../teamsApi';
import TeamRow from './TeamRow';

const TeamStatus = ({ team }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const missingCount = team.minRoster - team.rosterSize;
  if (team.joinRequestCount > 0) return <Badge label={t('teams.mine.requests', { count: team.joinRequestCount })} />;
  if (missingCount > 0) return <Badge tone="attention" label={t('teams.mine.short', { count: missingCount })} />;
  return <Text variant="strong">{format.record(team)}</Text>;
};

const MyTeams = () => {
  const { t } = useTranslation();
  const teams = useMyTeams().items;
  if (!teams.length) return null;
  return (
    <Section title={t('teams.mine.title')} link={{ label: t('teams.join.enterCode'), to: '/join' }}>
      <List>
        {teams.map(team => (
          <TeamRow key={team.id} team={team} subtitle={team.leagueName} end={<TeamStatus team={team} />} />
        ))}
      </List>
    </Section>
  );
};

export default MyTeams;
