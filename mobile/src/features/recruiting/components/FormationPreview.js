import { formedTeamsSchema } from '@pinnie/rules/recruiting';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import {
  Badge,
  Banner,
  Button,
  Card,
  Columns,
  EmptyState,
  FormError,
  Grid,
  Pinnie,
  Row,
  Section,
  SelectField,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '../../../components';
import GroupField from '../../teams/components/GroupField';
import { useNightsLabel } from '../../teams/useNightsLabel';
import { AgentRows } from './FreeAgentList';

const toFormValues = ({ name, color, divisionId, players }) => ({
  name,
  color,
  divisionId,
  groupId: null,
  userIds: players.map(player => player.userId),
});

const ProposedTeam = ({ form, league, divisions, team, index }) => {
  const { t } = useTranslation();
  const getNightsLabel = useNightsLabel();
  const name = useWatch({ control: form.control, name: `teams.${index}.name` });
  const divisionOptions = divisions.map(division => ({
    value: division.id,
    label: division.name,
    note: getNightsLabel(division.nights),
  }));
  return (
    <Card>
      <Row gap="md">
        <Pinnie name={name.trim()} color={team.color} size={56} />
        <TextField
          grow
          form={form}
          name={`teams.${index}.name`}
          label={t('teams.name')}
          hint={t('recruiting.formation.sharedNights', { nights: getNightsLabel(team.nights) })}
        />
      </Row>
      <SelectField
        form={form}
        name={`teams.${index}.divisionId`}
        label={t('teams.division')}
        options={divisionOptions}
      />
      {league.isGroupLeague && <GroupField form={form} name={`teams.${index}.groupId`} />}
      {team.players.map((player, playerIndex) => (
        <Row key={player.userId}>
          <Pinnie number={player.jerseyNumber} color={team.color} size={24} />
          <Text variant="strong" lines={1} grow>
            {player.displayName}
          </Text>
          {playerIndex === 0 && <Badge icon="crown" label={t('teams.captain')} />}
          <Text variant="caption" tone="muted">
            {t(`recruiting.levels.${player.experience}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
};

const FormationPreview = ({ league, preview: { teams, unassigned, openDivisions }, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const label = t('recruiting.formation.create', { count: teams.length });
  const form = useForm(formedTeamsSchema, { teams: teams.map(toFormValues) }, async data => {
    await send(
      { method: 'POST', url: `/leagues/${league.id}/free-agent-teams`, data, record: `formation:${league.id}`, label },
      { done: t('recruiting.formation.done', { count: teams.length }) },
    );
    onClose();
  });
  const regroupButton = { kind: 'secondary', label: t('recruiting.formation.regroup'), onPress: onClose };

  if (!teams.length) {
    const body = t(`recruiting.formation.${openDivisions.length ? 'tooFew' : 'noVacancy'}`, { min: league.minRoster });
    return (
      <EmptyState icon="account-group" title={t('recruiting.formation.none')} body={body} action={regroupButton} />
    );
  }
  const unassignedSection = unassigned.length > 0 && (
    <Section title={t('recruiting.formation.unassigned')}>
      <Text tone="muted">{t('recruiting.formation.unassignedBody')}</Text>
      <AgentRows agents={unassigned} />
    </Section>
  );
  return (
    <Columns side={unassignedSection}>
      <Banner
        tone="info"
        icon="eye-outline"
        title={t('recruiting.formation.unsaved')}
        body={t('recruiting.formation.unsavedBody')}
      />
      <Grid>
        {teams.map((team, index) => (
          <ProposedTeam
            key={team.name}
            form={form}
            league={league}
            divisions={openDivisions}
            team={team}
            index={index}
          />
        ))}
      </Grid>
      <FormError form={form} />
      <Row wrap>
        <SubmitButton form={form} label={label} />
        <Button {...regroupButton} />
      </Row>
    </Columns>
  );
};

export default FormationPreview;
