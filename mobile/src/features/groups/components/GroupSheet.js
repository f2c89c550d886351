import { GROUP_KINDS, groupChangeSchema, newGroupSchema } from '@pinnie/rules/groups';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import {
  Button,
  ColorField,
  FormSheet,
  PillsField,
  TextField,
  ToggleField,
  confirm,
  useForm,
} from '../../../components';
import { goBack } from '../../../navigation';
import { deleteGroup, saveGroup } from '../groupsApi';

/** Edits `group`, which is the reply of `GET /groups/:id`, or creates a group when `group` is undefined. */
const GroupSheet = ({ group, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const { name = '', kind = 'greek', color = 'yellow', isArchived = false } = group ?? {};
  const form = useForm(group ? groupChangeSchema : newGroupSchema, { name, kind, color, isArchived }, async values => {
    await send(saveGroup(group, values), { done: t('common.saved') });
    onClose();
  });
  const kindOptions = GROUP_KINDS.map(value => ({ value, label: t(`groups.kinds.${value}`) }));

  async function confirmDeletion() {
    const question = { title: t('groups.deleteTitle', { name }), body: t('groups.deleteBody') };
    if (!(await confirm({ ...question, action: t('groups.deleteGroup'), isDestructive: true }))) return;
    onClose();
    await send(deleteGroup(group), { done: t('groups.deleted') });
    goBack();
  }

  return (
    <FormSheet form={form} title={t(group ? 'groups.editGroup' : 'groups.newGroup')} onClose={onClose}>
      <TextField form={form} name="name" label={t('groups.name')} autoCapitalize="words" />
      <PillsField form={form} name="kind" label={t('groups.kind')} options={kindOptions} />
      <ColorField form={form} name="color" label={t('groups.color')} />
      {group && (
        <ToggleField form={form} name="isArchived" label={t('groups.archived')} hint={t('groups.archivedHint')} />
      )}
      {group?.history.length === 0 && (
        <Button kind="danger" icon="delete-outline" label={t('groups.deleteGroup')} onPress={confirmDeletion} />
      )}
    </FormSheet>
  );
};

export default GroupSheet;
