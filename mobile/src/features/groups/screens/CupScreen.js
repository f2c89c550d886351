import { GROUP_KINDS, formatCupYear } from '@pinnie/rules/groups';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { Banner, Columns, EmptyState, Loaded, Screen, Tabs } from '../../../components';
import { useParam } from '../../../navigation';
import Podium, { PodiumSkeleton } from '../../leaderboards/components/Podium';
import CupStandings, { getGroupPath } from '../components/CupStandings';
import PointsTableCard from '../components/PointsTableCard';
import YearPills from '../components/YearPills';
import { useCup } from '../groupsApi';

/** Returns the `groups` of `kind`, ranked among themselves. `groups` must be in rank order. */
function rankWithinKind(groups, kind) {
  const matching = groups.filter(group => group.kind === kind);
  const getRank = group => matching.findIndex(({ rank }) => rank === group.rank) + 1;
  return matching.map(group => ({ ...group, rank: group.rank && getRank(group) }));
}

const Rankings = ({ cup }) => {
  const { t } = useTranslation();
  const [kind, setKind] = useParam('kind', 'all');
  const kinds = GROUP_KINDS.filter(value => cup.items.some(group => group.kind === value));
  const groups = kinds.includes(kind) ? rankWithinKind(cup.items, kind) : cup.items;
  const tabs = ['all', ...kinds].map(value => ({ value, label: t(`groups.kindTabs.${value}`) }));
  const podiumEntries = groups
    .filter(group => group.rank)
    .map(group => ({ ...group, key: group.id, value: group.points, to: getGroupPath(group.id, cup) }));

  return (
    <>
      {kinds.length > 1 && <Tabs options={tabs} value={kind} onChange={setKind} />}
      {podiumEntries.length ? (
        <Podium entries={podiumEntries} />
      ) : (
        <Banner
          tone="info"
          icon="shield-crown"
          title={t('groups.noPoints')}
          body={t('groups.noPointsBody')}
          to="/leagues"
        />
      )}
      <CupStandings cup={cup} groups={groups} />
    </>
  );
};

const CupScreen = () => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [year, setYear] = useParam('year');
  const read = useCup(year);
  const subtitle = read.data && t('groups.cupSubtitle', { year: formatCupYear(read.data.year) });
  const manageAction = isAdmin && { label: t('groups.manage'), to: '/admin/groups' };

  return (
    <Screen title={t('common.menu.cup')} subtitle={subtitle}>
      <Loaded read={read} skeleton={<PodiumSkeleton />}>
        {cup => (
          <Columns side={<PointsTableCard cup={cup} />}>
            <YearPills years={cup.years} value={cup.year} onChange={setYear} />
            {cup.items.length ? (
              <Rankings cup={cup} />
            ) : (
              <EmptyState
                icon="shield-crown"
                title={t('groups.noGroups')}
                body={t('groups.noGroupsBody')}
                action={manageAction}
              />
            )}
          </Columns>
        )}
      </Loaded>
    </Screen>
  );
};

export default CupScreen;
