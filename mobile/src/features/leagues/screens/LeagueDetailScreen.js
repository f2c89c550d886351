import { isRegistrationOpen } from '@pinnie/rules/leagues';
import { useTranslation } from 'react-i18next';
import { Columns, Loaded, Pills, Screen, Tabs } from '../../../components';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import { useNow } from '../../../utils/useNow';
import LeagueLeaders from '../../leaderboards/components/LeagueLeaders';
import LeaguePick from '../../picks/components/LeaguePick';
import DivisionPlayoffs from '../../playoffs/components/DivisionPlayoffs';
import FreeAgentsCard from '../../recruiting/components/FreeAgentsCard';
import DivisionTeams from '../../registration/components/DivisionTeams';
import WaitlistBanner from '../../registration/components/WaitlistBanner';
import DivisionStandings from '../../standings/components/DivisionStandings';
import DivisionSchedule from '../components/DivisionSchedule';
import JoinCard from '../components/JoinCard';
import LeagueFacts from '../components/LeagueFacts';
import LeagueHero from '../components/LeagueHero';
import LeagueInfo from '../components/LeagueInfo';
import { useLeague } from '../leaguesApi';

const TAB_PANELS = {
  teams: DivisionTeams,
  standings: DivisionStandings,
  schedule: DivisionSchedule,
  playoffs: DivisionPlayoffs,
  leaders: LeagueLeaders,
  info: LeagueInfo,
};
const PRESEASON_TABS = ['teams', 'standings', 'schedule', 'info'];
const SEASON_TABS = ['standings', 'schedule', 'playoffs', 'leaders', 'info'];
const LEAGUE_WIDE_TABS = ['leaders', 'info'];

const LeagueTabs = ({ league }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const now = useNow();
  const hasBracket = league.divisions.some(({ bracketId }) => bracketId);
  const [tabParam, setTabParam] = useParam('tab', hasBracket ? 'playoffs' : undefined);
  const [divisionId, setDivisionId] = useParam('divisionId', league.myDivisionId);

  const isPreseason = ['draft', 'open'].includes(league.status);
  const tabs = isPreseason ? PRESEASON_TABS : SEASON_TABS;
  const tab = tabs.includes(tabParam) ? tabParam : tabs[0];
  const division = league.divisions.find(({ id }) => id === divisionId) ?? league.divisions[0];
  const Panel = TAB_PANELS[tab];

  const tabBar = (
    <Tabs
      options={tabs.map(value => ({ value, label: t(`leagues.tabs.${value}`) }))}
      value={tab}
      onChange={setTabParam}
    />
  );
  const panel = (
    <>
      {league.divisions.length > 1 && !LEAGUE_WIDE_TABS.includes(tab) && (
        <Pills
          label={t('leagues.divisions')}
          options={league.divisions.map(({ id, name }) => ({ value: id, label: name }))}
          value={division.id}
          onChange={setDivisionId}
        />
      )}
      <Panel key={division.id} league={league} division={division} />
    </>
  );
  const signUp = (
    <>
      {!league.myTeamId && <WaitlistBanner league={league} />}
      <JoinCard league={league} divisionId={division.id} />
      <FreeAgentsCard league={league} />
    </>
  );
  const pick = <LeaguePick league={league} divisionId={division.id} />;

  if (isWide) {
    const side = (
      <>
        {signUp}
        {pick}
        <LeagueFacts league={league} />
      </>
    );
    return (
      <>
        {tabBar}
        <Columns side={tab !== 'playoffs' && side}>{panel}</Columns>
      </>
    );
  }
  const isSignUpFirst = isPreseason || isRegistrationOpen(league, now);
  return (
    <>
      {isSignUpFirst && signUp}
      {tabBar}
      {panel}
      {tab === tabs[0] && pick}
      {tab === tabs[0] && !isSignUpFirst && signUp}
    </>
  );
};

const LeagueDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const read = useLeague(route.params.id);
  return (
    <Screen title={read.data?.name ?? t('leagues.league')} hero={read.data && <LeagueHero league={read.data} />}>
      <Loaded read={read}>{league => <LeagueTabs league={league} />}</Loaded>
    </Screen>
  );
};

export default LeagueDetailScreen;
