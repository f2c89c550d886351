import { isRegistrationOpen } from '@pinnie/rules/leagues';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../../api';
import { EmptyState, Loaded, Screen } from '../../../components';
import { useNow } from '../../../utils/useNow';
import CreateTeamForm from '../components/CreateTeamForm';

const CreateTeamContent = ({ league, divisionId }) => {
  const { t } = useTranslation();
  const now = useNow();
  if (league.myTeamId) {
    return (
      <EmptyState
        icon="account-group"
        title={t('teams.create.alreadyOnTeam')}
        body={t('teams.create.alreadyOnTeamBody')}
        action={{ label: t('teams.openMyTeam'), to: `/teams/${league.myTeamId}` }}
      />
    );
  }
  if (!isRegistrationOpen(league, now)) {
    return (
      <EmptyState
        icon="calendar-lock"
        title={t('teams.create.closed')}
        body={t('teams.create.closedBody')}
        action={{ label: t('leagues.browse'), to: '/leagues' }}
      />
    );
  }
  return <CreateTeamForm league={league} divisionId={divisionId} />;
};

const CreateTeamScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, divisionId } = route.params;
  const read = useRead(`/leagues/${id}`, { topics: [`league:${id}`] });
  return (
    <Screen narrow title={t('teams.create.title')} subtitle={read.data && `${read.data.name} · ${read.data.season}`}>
      <Loaded read={read}>{league => <CreateTeamContent league={league} divisionId={divisionId} />}</Loaded>
    </Screen>
  );
};

export default CreateTeamScreen;
