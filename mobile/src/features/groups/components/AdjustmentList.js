import { useTranslation } from 'react-i18next';
import { useIsAdmin, useSend } from '../../../api';
import { IconButton, List, ListRow, Pinnie, WaitingBadge, confirm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { deleteAdjustment, getAdjustmentRecord } from '../groupsApi';
import SignedPoints from './SignedPoints';

const AdjustmentRow = ({ adjustment }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useIsAdmin();
  const send = useSend();
  const { id, groupName, groupColor, points, reason, createdAt } = adjustment;

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('groups.removeAdjustmentTitle'),
      body: t('groups.removeAdjustmentBody', { name: groupName, points: format.signed(-points) }),
      action: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await send(deleteAdjustment(adjustment), { done: t('groups.adjustmentRemoved') });
  }

  const removeLabel = t('groups.removeAdjustment', { reason });
  return (
    <ListRow
      start={<Pinnie name={groupName} color={groupColor} />}
      title={reason}
      subtitle={`${groupName} · ${format.fullDate(createdAt)}`}
      badge={<WaitingBadge record={getAdjustmentRecord(id)} />}
      end={<SignedPoints points={points} />}
      action={isAdmin && <IconButton icon="delete-outline" tone="muted" label={removeLabel} onPress={confirmRemoval} />}
    />
  );
};

const AdjustmentList = ({ adjustments }) => (
  <List>
    {adjustments.map(adjustment => (
      <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
    ))}
  </List>
);

export default AdjustmentList;
