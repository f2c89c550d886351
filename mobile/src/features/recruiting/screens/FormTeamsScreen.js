import { formationOptionsSchema } from '@pinnie/rules/recruiting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../../api';
import { Card, Columns, FormError, Loaded, Screen, SubmitButton, Text, TextField, useForm } from '../../../components';
import FormationPreview from '../components/FormationPreview';
import FreeAgentList from '../components/FreeAgentList';
import { useRecruitingSummary } from '../recruitingApi';

const SUBSTITUTE_COUNT = 2;

const FormationOptions = ({ summary: { league, freeAgentCount }, onPreview }) => {
  const { t } = useTranslation();
  const request = useRequest();
  const teamSize = Math.min(league.minRoster + SUBSTITUTE_COUNT, league.maxRoster);
  const form = useForm(formationOptionsSchema, { teamSize }, async data =>
    onPreview(await request({ method: 'POST', url: `/leagues/${league.id}/free-agent-teams/preview`, data })),
  );
  return (
    <Card>
      <Text variant="heading" level={2}>
        {t('recruiting.card.agentsLooking', { count: freeAgentCount })}
      </Text>
      <Text tone="muted">{t('recruiting.formation.body')}</Text>
      <TextField
        form={form}
        name="teamSize"
        kind="number"
        label={t('recruiting.formation.teamSize')}
        hint={t('recruiting.formation.teamSizeHint', { min: league.minRoster, max: league.maxRoster })}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('recruiting.formation.preview')} />
    </Card>
  );
};

const FormTeamsContent = ({ summary }) => {
  const [preview, setPreview] = useState(null);
  if (preview) return <FormationPreview league={summary.league} preview={preview} onClose={() => setPreview(null)} />;
  return (
    <Columns
      sideFirst
      side={summary.freeAgentCount > 0 && <FormationOptions summary={summary} onPreview={setPreview} />}
    >
      <FreeAgentList leagueId={summary.league.id} />
    </Columns>
  );
};

const FormTeamsScreen = ({ route }) => {
  const { t } = useTranslation();
  const read = useRecruitingSummary(route.params.id);
  return (
    <Screen title={t('recruiting.formation.title')} subtitle={read.data?.league.name}>
      <Loaded read={read}>{summary => <FormTeamsContent summary={summary} />}</Loaded>
    </Screen>
  );
};

export default FormTeamsScreen;
