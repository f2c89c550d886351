import { useTranslation } from 'react-i18next';
import { Loaded, Screen, Tabs, WaitingBadge } from '../../../components';
import { go } from '../../../navigation';
import SetupBanner from '../../tonight/components/SetupBanner';
import { describeSize } from '../descriptions';
import LeagueActions from './LeagueActions';
import LeagueStatusBadge from './LeagueStatusBadge';

const TAB_PATHS = { settings: '', registration: '/registration', playoffs: '/playoffs' };

/** The frame of a league's console pages. `read` is from `useLeague`, and `children(league)` renders the page. */
const LeagueConsole = ({ read, tab, footer, children }) => {
  const { t } = useTranslation();
  const league = read.data;
  const header = league && {
    title: league.name,
    pageTitle: `${t(`leagues.tabs.${tab}`)} · ${league.name}`,
    subtitle: describeSize(league, t),
    actions: <LeagueActions league={league} />,
    badge: (
      <>
        <LeagueStatusBadge league={league} />
        <WaitingBadge record={`league:${league.id}`} />
      </>
    ),
  };
  const tabOptions = Object.keys(TAB_PATHS).map(value => ({ value, label: t(`leagues.tabs.${value}`) }));
  const openTab = value => value !== tab && go(`/admin/leagues/${league.id}${TAB_PATHS[value]}`, { replace: true });

  return (
    <Screen title={t('leagues.league')} footer={footer} {...header}>
      {league?.status === 'open' && <SetupBanner screenStepKey="registration" />}
      {league && <Tabs options={tabOptions} value={tab} onChange={openTab} />}
      <Loaded read={read}>{children}</Loaded>
    </Screen>
  );
};

export default LeagueConsole;
