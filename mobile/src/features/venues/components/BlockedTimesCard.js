import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, IconDisc, Row, Stack, Text, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { formatHours } from '../venueText';
import { useBlockedTimes } from '../venuesApi';
import BlockedTimeSheet from './BlockedTimeSheet';

const BlockedTimeRow = ({ item, onRemove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const title = item.date ? format.date(item.date) : t(`venues.everyWeekday.${item.weekday}`);
  return (
    <Row gap="md">
      <IconDisc icon={item.date ? 'calendar-remove' : 'calendar-sync'} tone="attention" />
      <Stack gap="none" grow>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {formatHours(item, format)}
        </Text>
      </Stack>
      {onRemove && (
        <IconButton icon="close" tone="muted" label={`${t('common.remove')}: ${title}`} onPress={onRemove} />
      )}
    </Row>
  );
};

/** For a team's members and staff: the times that the planner keeps free for it. */
const BlockedTimesCard = ({ team }) => {
  const { t } = useTranslation();
  const { record, blockedTimes, saveItems } = useBlockedTimes(team);
  const [isAdding, setAdding] = useState(false);
  if (!blockedTimes) return null;

  const { items, limit, canEdit } = blockedTimes;
  const canAdd = canEdit && items.length < limit;
  if (!items.length && !canAdd) return null;

  return (
    <Card>
      <Row>
        <Text variant="lead" level={2} grow>
          {t('venues.blocked.title')}
        </Text>
        <WaitingBadge record={record} />
        <Text tone="muted">{t('venues.blocked.used', { used: items.length, limit })}</Text>
      </Row>
      {items.map((item, index) => (
        <BlockedTimeRow
          key={index}
          item={item}
          onRemove={canEdit ? () => saveItems(items.filter(other => other !== item)) : undefined}
        />
      ))}
      <Text variant="caption" tone="muted">
        {t('venues.blocked.hint')}
      </Text>
      {canAdd && <Button kind="dashed" icon="plus" label={t('venues.blocked.add')} onPress={() => setAdding(true)} />}
      {isAdding && <BlockedTimeSheet onSave={item => saveItems([...items, item])} onClose={() => setAdding(false)} />}
    </Card>
  );
};

export default BlockedTimesCard;
