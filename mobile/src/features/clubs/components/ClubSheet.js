import { clubSchema } from '@pinnie/rules/clubs';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { Button, ColorField, FormSheet, TextField, confirm, useForm } from '../../../components';
import { go, goBack } from '../../../navigation';
import { deleteClub, saveClub } from '../clubsApi';

/** Edits `club`, or creates a club when `club` is undefined. */
const ClubSheet = ({ club, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const { name = '', description = '', color = 'yellow' } = club ?? {};
  const form = useForm(clubSchema, { name, description, color }, async values => {
    const { data: savedClub } = await send(saveClub(club, values), { done: t('common.saved') });
    onClose();
    if (!club && savedClub) go(`/clubs/${savedClub.id}`);
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('clubs.deleteTitle', { name }),
      body: t('clubs.deleteBody', { count: club.memberCount }),
      action: t('clubs.deleteClub'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await send(deleteClub(club), { done: t('clubs.deleted') });
    goBack();
  }

  return (
    <FormSheet form={form} title={t(club ? 'clubs.editClub' : 'clubs.newClub')} onClose={onClose}>
      <TextField form={form} name="name" label={t('clubs.fields.name')} autoCapitalize="words" />
      <TextField multiline form={form} name="description" limit={500} label={t('clubs.fields.description')} />
      <ColorField form={form} name="color" label={t('clubs.fields.color')} />
      {club && <Button kind="danger" icon="delete-outline" label={t('clubs.deleteClub')} onPress={confirmDeletion} />}
    </FormSheet>
  );
};

export default ClubSheet;
