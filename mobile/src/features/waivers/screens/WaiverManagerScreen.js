import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend, useWaiting } from '../../../api';
import {
  Badge,
  Button,
  Card,
  Columns,
  EmptyState,
  List,
  ListRow,
  PagedList,
  Screen,
  Toggle,
  WaitingBadge,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import Acceptances from '../components/Acceptances';
import WaiverSheet from '../components/WaiverSheet';
import WaiverText from '../components/WaiverText';
import { useWaiverVersions } from '../waiversApi';

const COLLAPSED_LINE_COUNT = 2;

const RequirementToggle = ({ waiver }) => {
  const { t } = useTranslation();
  const send = useSend();
  const waitingWrite = useWaiting('waiver').findLast(write => write.method === 'PATCH' && write.state !== 'refused');
  const label = t('waivers.require');
  const setRequired = isRequired =>
    send(
      { method: 'PATCH', url: `/waivers/${waiver.id}`, data: { isRequired }, record: 'waiver', label },
      { done: t('common.saved') },
    );
  return (
    <Card>
      <Toggle
        label={label}
        hint={t('waivers.requireHint')}
        value={(waitingWrite?.data ?? waiver).isRequired}
        onChange={setRequired}
      />
    </Card>
  );
};

const WaiverVersions = ({ versions }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [versionParam, setVersionParam] = useParam('version');
  const [isExpanded, setExpanded] = useState(false);
  const selected = versions.find(({ version }) => String(version) === versionParam) ?? versions[0];

  const side = (
    <>
      <RequirementToggle waiver={versions[0]} />
      <List>
        {versions.map(waiver => (
          <ListRow
            key={waiver.id}
            title={t('waivers.version', { version: waiver.version })}
            subtitle={`${format.fullDate(waiver.publishedAt)} · ${t('waivers.acceptanceCount', { count: waiver.acceptanceCount })}`}
            end={waiver.isRequired && <Badge tone="win" label={t('waivers.current')} />}
            highlight={waiver === selected}
            aria-current={waiver === selected}
            onPress={() => setVersionParam(String(waiver.version))}
          />
        ))}
      </List>
    </>
  );

  return (
    <Columns sideFirst side={side}>
      <WaiverText waiver={selected} maxLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {!isExpanded && <Button kind="quiet" label={t('waivers.readAll')} onPress={() => setExpanded(true)} />}
      </WaiverText>
      <Acceptances key={selected.id} waiver={selected} />
    </Columns>
  );
};

const WaiverManagerScreen = () => {
  const { t } = useTranslation();
  const versions = useWaiverVersions();
  const [isEditing, setEditing] = useState(false);
  const [latest] = versions.items;
  const openEditor = () => setEditing(true);
  const emptyState = (
    <EmptyState
      icon="file-sign"
      title={t('waivers.none')}
      body={t('waivers.noneBody')}
      action={{ label: t('waivers.write'), onPress: openEditor }}
    />
  );

  return (
    <Screen
      title={t('waivers.title')}
      badge={<WaitingBadge record="waiver" />}
      actions={latest && <Button icon="plus" label={t('waivers.newVersion')} onPress={openEditor} />}
    >
      <PagedList list={versions} empty={emptyState}>
        {items => <WaiverVersions versions={items} />}
      </PagedList>
      {isEditing && <WaiverSheet latest={latest} onClose={() => setEditing(false)} />}
    </Screen>
  );
};

export default WaiverManagerScreen;
