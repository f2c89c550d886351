import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend, useWaiting } from '../../../api';
import { Banner, Button, Card, Row, Stack, Text, WaitingBadge, confirm } from '../../../components';
import { StretchContext } from '../../../components/Button';
import { useFormat } from '../../../i18n/useFormat';
import { createDismissalWrite, createReinstatementWrite, getDisciplineRecord } from '../playersApi';
import { formatActiveSuspension } from '../suspensionText';
import EjectionSheet from './EjectionSheet';
import SuspensionSheet from './SuspensionSheet';

const PendingEjection = ({ player, ejection }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSend();
  const dismissEjection = () => send(createDismissalWrite(player, ejection.id), { done: t('players.dismissal.done') });
  return (
    <Stack gap="sm">
      <Banner
        icon="whistle"
        title={t('players.pendingEjection')}
        body={`${format.day(ejection.createdAt)} · ${ejection.reason}`}
      />
      <Button kind="secondary" icon="check" label={t('players.dismissal.submit')} onPress={dismissEjection} />
    </Stack>
  );
};

const ConductStatus = ({ player }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSend();
  const record = getDisciplineRecord(player.userId);
  const lastPendingWrite = useWaiting(record).findLast(write => write.state !== 'sent');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const suspension = player.suspensions.find(({ isActive }) => isActive);
  const pendingEjections = player.ejections.filter(({ decidedAt }) => !decidedAt);

  async function reinstatePlayer() {
    const isConfirmed = await confirm({
      title: t('players.reinstatement.title', { name: player.displayName }),
      body: t('players.reinstatement.body'),
      action: t('players.reinstatement.submit'),
    });
    if (isConfirmed) await send(createReinstatementWrite(player), { done: t('players.reinstatement.done') });
  }

  return (
    <Card gap="sm">
      {suspension && (
        <Banner
          tone="loss"
          icon="account-cancel"
          title={formatActiveSuspension(suspension, format)}
          body={suspension.reason || t('players.carriedOver')}
        />
      )}
      {pendingEjections.map(ejection => (
        <PendingEjection key={ejection.id} player={player} ejection={ejection} />
      ))}
      {!suspension && pendingEjections.length === 0 && (
        <Banner tone="win" icon="check-circle-outline" title={t('players.goodStanding')} />
      )}
      {lastPendingWrite && (
        <Row spread>
          <Text tone="muted">{lastPendingWrite.label}</Text>
          <WaitingBadge record={record} />
        </Row>
      )}
      <StretchContext value>
        <Row wrap>
          {suspension && <Button label={t('players.reinstatement.submit')} onPress={reinstatePlayer} />}
          <Button
            kind={suspension ? 'secondary' : 'danger'}
            label={t(suspension ? 'players.suspension.change' : 'players.suspension.open')}
            onPress={() => setOpenSheet('suspension')}
          />
          <Button kind="secondary" label={t('players.ejection.submit')} onPress={() => setOpenSheet('ejection')} />
        </Row>
      </StretchContext>
      {openSheet === 'suspension' && <SuspensionSheet player={player} suspension={suspension} onClose={closeSheet} />}
      {openSheet === 'ejection' && <EjectionSheet player={player} onClose={closeSheet} />}
    </Card>
  );
};

export default ConductStatus;
