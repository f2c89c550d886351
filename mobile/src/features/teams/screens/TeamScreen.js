import { useTranslation } from 'react-i18next';
import { Banner, Columns, Loaded, Screen, Skeleton, Tabs } from '../../../components';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import TrophyShelf from '../../awards/components/TrophyShelf';
import JoinRequests from '../../recruiting/components/JoinRequests';
import JoinTeamPrompt from '../../recruiting/components/JoinTeamPrompt';
import WaiverBanner from '../../waivers/components/WaiverBanner';
import InviteCard from '../components/InviteCard';
import Roster from '../components/Roster';
import TeamGames from '../components/TeamGames';
import TeamHero from '../components/TeamHero';
import TeamNextGame from '../components/TeamNextGame';
import TeamRecord from '../components/TeamRecord';
import TeamSettings from '../components/TeamSettings';
import { useTeam, useTeamRole } from '../teamsApi';

const SIDE_WIDTH = 360;

const DesktopColumns = ({ team, canManage, hasSettings }) => (
  <Columns
    sideWidth={SIDE_WIDTH}
    side={
      <>
        <TeamRecord team={team} />
        <TeamNextGame team={team} />
        <TrophyShelf teamId={team.id} />
        <InviteCard team={team} />
        {hasSettings && <TeamSettings team={team} />}
      </>
    }
  >
    {canManage && <JoinRequests team={team} />}
    <Roster team={team} />
    <TeamGames team={team} />
  </Columns>
);

const PhoneTabs = ({ team, canManage, hasSettings }) => {
  const { t } = useTranslation();
  const [requestedTab, setTab] = useParam('tab');
  const tabs = hasSettings ? ['roster', 'games', 'settings'] : ['roster', 'games'];
  const showsInviteFirst = !team.hasGames || team.rosterSize < team.minRoster;
  const tab = tabs.includes(requestedTab) ? requestedTab : 'roster';
  return (
    <>
      <TeamRecord team={team} />
      <TeamNextGame team={team} />
      <TrophyShelf teamId={team.id} />
      <Tabs options={tabs.map(value => ({ value, label: t(`teams.tabs.${value}`) }))} value={tab} onChange={setTab} />
      {tab === 'roster' && (
        <>
          {canManage && <JoinRequests team={team} />}
          {showsInviteFirst && <InviteCard team={team} />}
          <Roster team={team} />
          {!showsInviteFirst && <InviteCard team={team} />}
        </>
      )}
      {tab === 'games' && <TeamGames team={team} />}
      {tab === 'settings' && <TeamSettings team={team} />}
    </>
  );
};

const WithdrawnTeamContent = ({ team }) => {
  const { t } = useTranslation();
  return (
    <>
      <Banner icon="flag-variant" title={t('teams.withdrawnTitle')} body={t('teams.withdrawnBody')} />
      <Columns sideFirst sideWidth={SIDE_WIDTH} side={<TeamRecord team={team} />}>
        <TeamGames team={team} />
      </Columns>
    </>
  );
};

const TeamContent = ({ team }) => {
  const { isWide } = useLayout();
  const { isMember, isActive, canManage } = useTeamRole(team);
  const Layout = isWide ? DesktopColumns : PhoneTabs;
  return (
    <>
      {isMember && isActive && <WaiverBanner />}
      {!isMember && isActive && <JoinTeamPrompt team={team} />}
      <Layout canManage={canManage} team={team} hasSettings={canManage || (isMember && isActive)} />
    </>
  );
};

const TeamScreen = ({ route }) => {
  const { t } = useTranslation();
  const read = useTeam(route.params.id);
  return (
    <Screen title={read.data?.name ?? t('teams.team')} hero={read.data && <TeamHero team={read.data} />}>
      <Loaded read={read} skeleton={<Skeleton count={5} height={72} />}>
        {team => (team.withdrawnAt ? <WithdrawnTeamContent team={team} /> : <TeamContent team={team} />)}
      </Loaded>
    </Screen>
  );
};

export default TeamScreen;
