import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Tabs } from '../../../components';
import { useParam } from '../../../navigation';
import { useConsoleCounts } from '../../console/consoleApi';
import Approvals from '../components/Approvals';
import CupManager from '../components/CupManager';
import GroupDirectory from '../components/GroupDirectory';
import GroupSheet from '../components/GroupSheet';
import ImportGroupsSheet from '../components/ImportGroupsSheet';

const GroupManagerScreen = () => {
  const { t } = useTranslation();
  const [tab, setTab] = useParam('tab', 'groups');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const pendingCount = useConsoleCounts(true).groups;
  const createAction = { icon: 'plus', label: t('groups.newGroup'), onPress: () => setOpenSheet('create') };
  const tabs = [
    { value: 'groups', label: t('groups.tabs.groups') },
    { value: 'approvals', label: t('groups.tabs.approvals') + (pendingCount ? ` (${pendingCount})` : '') },
    { value: 'cup', label: t('groups.tabs.points') },
  ];
  const actions = (
    <>
      <Button
        kind="secondary"
        icon="file-upload-outline"
        label={t('groups.import.title')}
        onPress={() => setOpenSheet('import')}
      />
      <Button {...createAction} />
    </>
  );

  return (
    <Screen title={t('common.menu.groups')} subtitle={t('groups.managerSubtitle')} actions={actions}>
      <Tabs options={tabs} value={tab} onChange={setTab} />
      {tab === 'groups' && <GroupDirectory createAction={createAction} />}
      {tab === 'approvals' && <Approvals />}
      {tab === 'cup' && <CupManager createAction={createAction} />}
      {openSheet === 'create' && <GroupSheet onClose={closeSheet} />}
      {openSheet === 'import' && <ImportGroupsSheet onClose={closeSheet} />}
    </Screen>
  );
};

export default GroupManagerScreen;
