import { selectGreeting } from '@pinnie/rules/play';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useMe } from '../../../api';
import { Columns, Loaded, Screen, Skeleton } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import { useNow } from '../../../utils/useNow';
import NearestAchievement from '../../awards/components/NearestAchievement';
import LatestEvents from '../../feed/components/LatestEvents';
import InboxBell from '../../notices/components/InboxBell';
import SuspensionBanner from '../../players/components/SuspensionBanner';
import MyInvitations from '../../recruiting/components/MyInvitations';
import LiveNow from '../../scoreboard/components/LiveNow';
import PushPrompt from '../../settings/components/PushPrompt';
import MyTeams from '../../teams/components/MyTeams';
import WaiverBanner from '../../waivers/components/WaiverBanner';
import CalledOffBanners from '../components/CalledOffBanners';
import CampusLinks from '../components/CampusLinks';
import NextGame from '../components/NextGame';
import OpenLeagues from '../components/OpenLeagues';
import UpcomingGames from '../components/UpcomingGames';
import VoteBanners from '../components/VoteBanners';
import WeeklyStreak from '../components/WeeklyStreak';
import { usePlay } from '../playApi';

const SIDE_WIDTH = 360;

const PlayScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const me = useMe();
  const read = usePlay();
  const play = read.data;
  const hasNoTeams = play?.teamIds.length === 0;
  // With a team, there are games whose cancellation the user would want to hear about.
  const offersPush = Platform.OS !== 'web' && play?.teamIds.length > 0;
  const greeting = selectGreeting(play?.upcomingGames[0], useNow(), me.school.timezone);
  const [firstName] = me.displayName.split(' ');

  const sideColumn = (
    <>
      {isWide && <MyTeams />}
      <NearestAchievement />
      <WeeklyStreak />
      {isWide && <LatestEvents title={t('feed.latest')} kind="result" />}
    </>
  );

  return (
    <Screen
      large
      eyebrow={me.school.name}
      title={t(`play.greetings.${greeting}`, { name: firstName })}
      pageTitle={t('common.menu.play')}
      icons={<InboxBell />}
    >
      {play && <CalledOffBanners play={play} />}
      <SuspensionBanner />
      <Columns side={sideColumn} sideWidth={SIDE_WIDTH}>
        {hasNoTeams && <MyInvitations />}
        <Loaded read={read} skeleton={<Skeleton count={1} height={232} />}>
          {() => <NextGame play={play} />}
        </Loaded>
        {hasNoTeams && <OpenLeagues />}
        <WaiverBanner />
        {offersPush && <PushPrompt hidesWhenDenied />}
        {!hasNoTeams && <MyInvitations />}
        {play && <VoteBanners games={play.unvotedGames} />}
        <LiveNow excludedGameId={play?.upcomingGames[0]?.id} />
        {!isWide && <MyTeams />}
        {!isWide && <CampusLinks />}
        {play && <UpcomingGames play={play} />}
      </Columns>
    </Screen>
  );
};

export default PlayScreen;
