import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Banner, Button, Columns, IconDisc, List, ListRow, Loaded, Skeleton, Tabs } from '../../../components';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import AchievementGrid from '../../awards/components/AchievementGrid';
import LatestTrophies from '../../awards/components/LatestTrophies';
import NearestAchievement from '../../awards/components/NearestAchievement';
import TrophyCase from '../../awards/components/TrophyCase';
import ActivityTab from './ActivityTab';
import PlayerCard from './PlayerCard';
import StatsTab from './StatsTab';

const PUBLIC_TABS = { stats: StatsTab, trophies: TrophyCase, achievements: AchievementGrid };
const OWN_TABS = { ...PUBLIC_TABS, activity: ActivityTab };

const OwnerLinks = () => {
  const { t } = useTranslation();
  return (
    <>
      <NearestAchievement />
      <List>
        <ListRow
          to="/me/recap"
          start={<IconDisc icon="movie-open-star" />}
          title={t('cards.recap.title')}
          subtitle={t('cards.recap.hint')}
        />
        <ListRow
          to="/me/compare"
          start={<IconDisc icon="compare-horizontal" />}
          title={t('cards.comparison.title')}
          subtitle={t('cards.comparison.hint')}
        />
      </List>
    </>
  );
};

const LoadedProfile = ({ card }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isOwn = card.userId === useMe().id;
  const showsOwnerLinks = isOwn && card.sports.length > 0;
  const tabComponents = isOwn ? OWN_TABS : PUBLIC_TABS;
  const tabKeys = Object.keys(tabComponents);
  const [tabParam, setTab] = useParam('tab');
  const tab = tabKeys.includes(tabParam) ? tabParam : 'stats';
  const TabContent = tabComponents[tab];

  const side = (
    <>
      <PlayerCard card={card} isOwn={isOwn} />
      {card.cardPrivate && (
        <Banner tone="info" icon="lock-outline" title={t('cards.private')} body={t('cards.privateNote')} />
      )}
      {showsOwnerLinks && isWide && <OwnerLinks />}
      {!isOwn && (
        <Button
          kind="secondary"
          icon="compare-horizontal"
          label={t('cards.comparison.open')}
          to={`/me/compare?with=${card.userId}`}
        />
      )}
      {isWide && tab !== 'trophies' && <LatestTrophies userId={card.userId} />}
    </>
  );
  return (
    <Columns sideFirst sideWidth={380} side={side}>
      <Tabs
        options={tabKeys.map(value => ({ value, label: t(`cards.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <TabContent card={card} isOwn={isOwn} />
      {showsOwnerLinks && !isWide && tab === 'stats' && <OwnerLinks />}
    </Columns>
  );
};

/** The card and its tabs, for the `read` of `useCard`. */
const PlayerProfile = ({ read }) => (
  <Loaded read={read} skeleton={<Skeleton height={210} />}>
    {card => <LoadedProfile card={card} />}
  </Loaded>
);

export default PlayerProfile;
