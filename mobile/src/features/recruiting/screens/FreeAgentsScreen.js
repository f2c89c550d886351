import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { Button, EmptyState, Grid, Loaded, Screen, Stack } from '../../../components';
import FreeAgentList from '../components/FreeAgentList';
import ListingCard from '../components/ListingCard';
import MyInvitations from '../components/MyInvitations';
import RecruitingTeams from '../components/RecruitingTeams';
import { useRecruitingSummary } from '../recruitingApi';

const MIN_COLUMN_WIDTH = 470;

const FreeAgentsContent = ({ summary: { league, myTeam, myListing, isRosterOpen } }) => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  if (!isRosterOpen) {
    const action = { label: t('leagues.browse'), to: '/leagues' };
    return (
      <EmptyState
        icon="calendar-lock"
        title={t('recruiting.closed')}
        body={t('recruiting.closedBody')}
        action={action}
      />
    );
  }
  if (isAdmin || myTeam?.isCaptain) return <FreeAgentList leagueId={league.id} team={myTeam} />;
  if (myTeam) {
    const action = { label: t('teams.openMyTeam'), to: `/teams/${myTeam.id}` };
    return <EmptyState icon="check" tone="win" title={t('recruiting.onTeam', { team: myTeam.name })} action={action} />;
  }
  return (
    <Grid min={MIN_COLUMN_WIDTH} gap="xl">
      <Stack gap="lg">
        <MyInvitations />
        <ListingCard league={league} savedListing={myListing} />
      </Stack>
      <RecruitingTeams leagueId={league.id} />
    </Grid>
  );
};

const FreeAgentsScreen = ({ route }) => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const leagueId = route.params.id;
  const read = useRecruitingSummary(leagueId);
  const formTeamsPath = `/admin/leagues/${leagueId}/free-agents`;
  return (
    <Screen
      title={t(isAdmin || read.data?.myTeam?.isCaptain ? 'recruiting.freeAgents' : 'recruiting.findTeam')}
      subtitle={read.data?.league.name}
      actions={isAdmin && <Button label={t('recruiting.formation.title')} to={formTeamsPath} />}
    >
      <Loaded read={read}>{summary => <FreeAgentsContent summary={summary} />}</Loaded>
    </Screen>
  );
};

export default FreeAgentsScreen;
