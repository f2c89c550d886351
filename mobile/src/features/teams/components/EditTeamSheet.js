import { TEAM_NAME_MAX, teamChangeSchema } from '@pinnie/rules/teams';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { ColorField, FormSheet, Text, TextField, useForm } from '../../../components';
import { useTeamActions } from '../teamsApi';

const EditTeamSheet = ({ team, onClose }) => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { updateTeam } = useTeamActions(team);
  const defaultValues = isAdmin ? { name: team.name, color: team.color } : { color: team.color };
  const form = useForm(teamChangeSchema, defaultValues, async values => {
    await updateTeam(values);
    onClose();
  });
  return (
    <FormSheet form={form} title={t('teams.settings.edit')} onClose={onClose}>
      {isAdmin && <TextField form={form} name="name" label={t('teams.name')} limit={TEAM_NAME_MAX} />}
      <ColorField form={form} name="color" label={t('teams.color')} />
      {!isAdmin && <Text tone="muted">{t('teams.settings.renameHint')}</Text>}
    </FormSheet>
  );
};

export default EditTeamSheet;
