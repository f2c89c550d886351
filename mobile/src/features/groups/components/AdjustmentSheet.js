import { adjustmentSchema, formatCupYear } from '@pinnie/rules/groups';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, SelectField, TextField, useForm } from '../../../components';
import { createAdjustment } from '../groupsApi';

/** Adds an adjustment for one of `groups` in `year`. A single group is preselected. */
const AdjustmentSheet = ({ groups, year, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const groupId = groups.length === 1 ? groups[0].id : null;
  const form = useForm(adjustmentSchema, { groupId, year, points: '', reason: '' }, async values => {
    await send(createAdjustment(values), { done: t('groups.adjusted') });
    onClose();
  });
  const options = groups.map(group => ({ value: group.id, label: group.name }));

  return (
    <FormSheet form={form} title={t('groups.adjustTitle', { year: formatCupYear(year) })} onClose={onClose}>
      <SelectField form={form} name="groupId" label={t('groups.group')} options={options} />
      <TextField form={form} name="points" kind="signed" label={t('groups.points')} hint={t('groups.adjustHint')} />
      <TextField form={form} name="reason" limit={120} label={t('groups.reason')} hint={t('groups.reasonHint')} />
    </FormSheet>
  );
};

export default AdjustmentSheet;
