import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../../api';
import { Badge, Button, Card, EmptyState, Row, Screen, Stack, Text, confirm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const TONES = { waiting: 'attention', asking: 'info', refused: 'loss' };

const OutboxEntry = ({ entry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { outbox } = useRuntime();
  const typed = entry.data?.body ?? entry.data?.reason ?? entry.data?.description;
  const discard = async () => {
    const question = {
      title: t('outbox.discardTitle'),
      body: t('outbox.discardBody', { label: entry.label }),
      action: t('common.discard'),
      isDestructive: true,
    };
    if (await confirm(question)) await outbox.discard(entry.key);
  };

  return (
    <Card stripe={TONES[entry.state]}>
      <Row align="flex-start">
        <Stack gap="none" grow>
          <Text variant="lead">{entry.label}</Text>
          <Text variant="caption" tone="muted">
            {format.when(entry.madeAt)}
          </Text>
        </Stack>
        <Badge tone={TONES[entry.state]} label={t(entry.state === 'waiting' ? 'common.waiting' : 'common.notSent')} />
      </Row>
      {Boolean(typed) && <Text selectable>{typed}</Text>}
      {entry.state !== 'waiting' && <Text tone={TONES[entry.state]}>{entry.error?.message ?? t('outbox.stale')}</Text>}
      <Row wrap>
        {entry.state !== 'waiting' && (
          <Button
            label={t(entry.error ? 'outbox.sendAgain' : 'outbox.sendAnyway')}
            onPress={() => outbox.sendAgain(entry.key)}
          />
        )}
        <Button kind="secondary" label={t('common.discard')} onPress={discard} />
      </Row>
    </Card>
  );
};

const OutboxScreen = () => {
  const { t } = useTranslation();
  const entries = useSelector(state => state.outbox.entries);
  return (
    <Screen narrow title={t('outbox.title')} subtitle={t('outbox.subtitle')}>
      {entries.map(entry => (
        <OutboxEntry key={entry.key} entry={entry} />
      ))}
      {!entries.length && (
        <EmptyState
          icon="cloud-check-outline"
          tone="win"
          title={t('outbox.empty')}
          body={t('outbox.emptyBody')}
          action={{ label: t('common.goHome'), to: '/play' }}
        />
      )}
    </Screen>
  );
};

export default OutboxScreen;
