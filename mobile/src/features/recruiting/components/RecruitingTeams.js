import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, List, PagedList, Section } from '../../../components';
import TeamRow from '../../teams/components/TeamRow';
import { useNightsLabel } from '../../teams/useNightsLabel';
import { useRecruitingTeams } from '../recruitingApi';
import JoinRequestButton from './JoinRequestButton';

const RecruitingTeams = ({ leagueId }) => {
  const { t } = useTranslation();
  const getNightsLabel = useNightsLabel();
  const list = useRecruitingTeams(leagueId);
  const getDetails = team =>
    [team.divisionName, getNightsLabel(team.nights), t('teams.vacancies', { count: team.maxRoster - team.rosterSize })]
      .filter(Boolean)
      .join(' · ');
  const empty = (
    <EmptyState
      icon="account-group"
      title={t('recruiting.noTeams')}
      body={t('recruiting.noTeamsBody')}
      action={{ kind: 'secondary', label: t('teams.join.enterCode'), to: '/join' }}
    />
  );

  return (
    <Section title={t('recruiting.lookingForPlayers')}>
      <PagedList list={list} empty={empty}>
        {teams => (
          <List>
            {teams.map(team => (
              <TeamRow
                key={team.id}
                team={team}
                subtitle={team.hasRequested ? t('recruiting.awaitingCaptain') : getDetails(team)}
                action={
                  team.isInvited ? (
                    <Badge label={t('recruiting.invited')} />
                  ) : (
                    <JoinRequestButton team={team} hasRequested={team.hasRequested} />
                  )
                }
              />
            ))}
          </List>
        )}
      </PagedList>
    </Section>
  );
};

export default RecruitingTeams;
