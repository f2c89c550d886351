import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loaded, Screen, Tabs } from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useParam } from '../../../navigation';
import { useAchievements } from '../awardsApi';
import AchievementEditor from '../components/AchievementEditor';
import AchievementTable from '../components/AchievementTable';
import GrantAwardSheet from '../components/GrantAwardSheet';
import ManualAwardTable from '../components/ManualAwardTable';

const TAB_KEYS = ['custom', 'builtIn', 'manual'];

const CatalogTab = ({ tab, achievements, onEdit }) => {
  const { t } = useTranslation();
  const [customAchievements, builtInAchievements] = partition(achievements, { category: 'school' });
  if (tab === 'builtIn') return <AchievementTable achievements={builtInAchievements} />;
  if (customAchievements.length) return <AchievementTable achievements={customAchievements} onEdit={onEdit} />;
  return (
    <EmptyState
      icon="medal-outline"
      title={t('awards.admin.empty')}
      body={t('awards.admin.emptyBody', { total: builtInAchievements.length })}
      action={{ label: t('awards.editor.create'), onPress: () => onEdit({}) }}
    />
  );
};

const AdminAchievementsScreen = () => {
  const { t } = useTranslation();
  const read = useAchievements();
  const [tab, setTab] = useParam('tab', 'custom');
  const [editedAchievement, setEditedAchievement] = useState(null);
  const [isGranting, setGranting] = useState(false);
  const tabs = TAB_KEYS.map(value => ({ value, label: t(`awards.admin.tabs.${value}`) }));
  const actions = (
    <>
      <Button
        kind="secondary"
        label={t('awards.manual.grant')}
        disabled={!read.data}
        onPress={() => setGranting(true)}
      />
      <Button icon="plus" label={t('awards.editor.create')} onPress={() => setEditedAchievement({})} />
    </>
  );

  return (
    <Screen title={t('common.menu.achievements')} subtitle={t('awards.admin.subtitle')} actions={actions}>
      <Tabs options={tabs} value={tab} onChange={setTab} />
      <QueuedWrites record="achievement:" />
      {tab === 'manual' ? (
        <ManualAwardTable />
      ) : (
        <Loaded read={read}>
          {({ items }) => <CatalogTab tab={tab} achievements={items} onEdit={setEditedAchievement} />}
        </Loaded>
      )}
      {editedAchievement && (
        <AchievementEditor achievement={editedAchievement} onClose={() => setEditedAchievement(null)} />
      )}
      {isGranting && read.data && (
        <GrantAwardSheet
          achievements={read.data.items}
          onGranted={() => setTab('manual')}
          onClose={() => setGranting(false)}
        />
      )}
    </Screen>
  );
};

export default AdminAchievementsScreen;
