import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { Badge, Button, Columns, Loaded, Screen, Tabs, WaitingBadge } from '../../../components';
import CrestHero from '../../../components/CrestHero';
import { useParam } from '../../../navigation';
import TrophyShelf from '../../awards/components/TrophyShelf';
import AdjustmentSheet from '../components/AdjustmentSheet';
import GroupHistory from '../components/GroupHistory';
import GroupPoints from '../components/GroupPoints';
import GroupSheet from '../components/GroupSheet';
import GroupTeams from '../components/GroupTeams';
import YearPills from '../components/YearPills';
import { getGroupRecord, useGroup } from '../groupsApi';

const listYears = group =>
  uniq([group.currentYear, group.year, ...group.history.map(({ year }) => year)]).sort((a, b) => b - a);

const GroupHero = ({ group }) => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const badges = (
    <>
      {group.isArchived && <Badge tone="muted" label={t('groups.archived')} />}
      <WaitingBadge record={getGroupRecord(group.id)} />
    </>
  );
  const actions = isAdmin && (
    <>
      <Button kind="secondary" icon="plus-minus" label={t('groups.adjust')} onPress={() => setOpenSheet('adjust')} />
      <Button kind="secondary" icon="pencil" label={t('groups.editGroup')} onPress={() => setOpenSheet('edit')} />
    </>
  );

  return (
    <>
      <CrestHero
        name={group.name}
        color={group.color}
        subtitle={t(`groups.kinds.${group.kind}`)}
        badges={badges}
        actions={actions}
      />
      {openSheet === 'adjust' && <AdjustmentSheet groups={[group]} year={group.year} onClose={closeSheet} />}
      {openSheet === 'edit' && <GroupSheet group={group} onClose={closeSheet} />}
    </>
  );
};

const GroupScreen = ({ route }) => {
  const { t } = useTranslation();
  const [year, setYear] = useParam('year');
  const [tab, setTab] = useParam('tab', 'points');
  const read = useGroup(route.params.id, year);
  const tabs = ['points', 'teams'].map(value => ({ value, label: t(`groups.tabs.${value}`) }));

  const renderSide = group => (
    <>
      <GroupHistory group={group} />
      <TrophyShelf groupId={group.id} />
    </>
  );

  return (
    <Screen title={read.data?.name ?? t('groups.group')} hero={read.data && <GroupHero group={read.data} />}>
      <Loaded read={read}>
        {group => (
          <>
            <Tabs options={tabs} value={tab} onChange={setTab} />
            <Columns side={renderSide(group)}>
              {tab === 'teams' ? (
                <GroupTeams groupId={group.id} />
              ) : (
                <>
                  <YearPills years={listYears(group)} value={group.year} onChange={setYear} />
                  <GroupPoints group={group} />
                </>
              )}
            </Columns>
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default GroupScreen;
