import { PINNIE_COLORS, TEAM_NAME_MAX, newTeamSchema } from '@pinnie/rules/teams';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import {
  ColorField,
  FormError,
  PillsField,
  SubmitButton,
  Text,
  TextField,
  useForm,
  useLeaveGuard,
} from '../../../components';
import { go, goBack } from '../../../navigation';
import JoinWaitlistButton from '../../registration/components/JoinWaitlistButton';
import { useNightsLabel } from '../useNightsLabel';
import CrestCard from './CrestCard';
import GroupField from './GroupField';

const getVacancyCount = division => Math.max(0, division.maxTeams - division.teamCount);

function getDefaultValues({ divisions }, divisionId) {
  const division = divisions.find(({ id }) => id === divisionId) ?? divisions.find(getVacancyCount) ?? divisions[0];
  const color = PINNIE_COLORS[division.teamCount % PINNIE_COLORS.length];
  return { name: '', color, divisionId: division.id, groupId: null };
}

const CreateTeamForm = ({ league, divisionId }) => {
  const { t } = useTranslation();
  const send = useSend();
  const getNightsLabel = useNightsLabel();

  const form = useForm(newTeamSchema, getDefaultValues(league, divisionId), async data => {
    const label = t('teams.writes.create.label', { team: data.name });
    const result = await send(
      { method: 'POST', url: '/teams', data, record: `newTeam:${league.id}`, label },
      { done: t('teams.writes.create.done') },
    );
    if (result.isWaiting) goBack();
    else go(`/teams/${result.data.id}`, { replace: true });
  });
  useLeaveGuard(form);
  const markSaved = () => form.reset(form.getValues(), { keepErrors: true });

  const { divisionId: selectedDivisionId, ...team } = useWatch({ control: form.control });
  const isDivisionFull = useFormState({ control: form.control }).errors.root?.type === 'teams.divisionFull';
  const division = league.divisions.find(({ id }) => id === selectedDivisionId) ?? league.divisions[0];
  const divisionHint = [t('teams.vacancies', { count: getVacancyCount(division) }), getNightsLabel(division.nights)];

  return (
    <>
      <CrestCard name={team.name.trim()} color={team.color} placeholder={t('teams.create.placeholder')}>
        <Text tone="muted" align="center">
          {t('teams.create.rosterLimits', { min: league.minRoster, max: league.maxRoster })}
        </Text>
      </CrestCard>
      <TextField form={form} name="name" label={t('teams.name')} limit={TEAM_NAME_MAX} autoCapitalize="words" />
      <ColorField form={form} name="color" label={t('teams.color')} />
      <PillsField
        form={form}
        name="divisionId"
        label={t('teams.division')}
        hint={divisionHint.filter(Boolean).join(' · ')}
        options={league.divisions.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {league.isGroupLeague && <GroupField form={form} name="groupId" hint={t('teams.create.groupHint')} />}
      <FormError form={form} />
      {isDivisionFull && (
        <JoinWaitlistButton key={division.id} divisionId={division.id} team={team} onJoined={markSaved} />
      )}
      <SubmitButton form={form} label={t('teams.create.submit')} />
    </>
  );
};

export default CreateTeamForm;
