import { affiliationSchema } from '@pinnie/rules/groups';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, PillsField, SelectField, useForm } from '../../../components';
import { setAffiliation, useAllGroups } from '../groupsApi';

const AffiliationSheet = ({ team, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const groups = useAllGroups().data?.items ?? [{ id: team.groupId, name: team.groupName }];
  const defaults = { groupId: team.groupId, status: team.status === 'declined' ? 'declined' : 'approved' };
  const form = useForm(affiliationSchema, defaults, async values => {
    await send(setAffiliation(team, values), { done: t(`groups.decided.${values.status}`, { name: team.name }) });
    onClose();
  });
  const groupOptions = groups
    .filter(group => !group.isArchived || group.id === team.groupId)
    .map(group => ({ value: group.id, label: group.name }));
  const statusOptions = ['approved', 'declined'].map(value => ({ value, label: t(`groups.statuses.${value}`) }));

  return (
    <FormSheet form={form} title={team.name} onClose={onClose}>
      <SelectField form={form} name="groupId" label={t('groups.playsFor')} options={groupOptions} />
      <PillsField
        form={form}
        name="status"
        label={t('groups.status')}
        hint={t('groups.statusHint')}
        options={statusOptions}
      />
    </FormSheet>
  );
};

export default AffiliationSheet;
