import { draftSettingsSchema } from '@pinnie/rules/schedule';
import intersection from 'lodash/intersection';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, DateField, FormSheet, PillsField, Row, TextField, ToggleField, useForm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import WeeklyHoursFields from '../../venues/components/WeeklyHoursFields';
import { useDraftWrites } from '../scheduleApi';
import {
  createInitialSettings,
  getDefaultDates,
  listDivisionIds,
  normalizeSettings,
  selectLeagues,
} from '../setupValues';
import DivisionsField from './DivisionsField';
import VenuesField from './VenuesField';

function getInitialSettings({ leagues, leagueId, draft, venueNames }, today) {
  if (draft && !leagueId)
    return {
      ...draft.settings,
      divisionIds: intersection(draft.settings.divisionIds, leagues.flatMap(listDivisionIds)),
    };
  const settings = createInitialSettings(
    leagues.filter(league => league.id === leagueId || leagues.length === 1),
    today,
  );
  return venueNames.length === 1 ? { ...settings, venues: venueNames } : settings;
}

const SetupForm = ({ leagues, leagueId, draft, venueNames, onGenerated, onClose }) => {
  const { t } = useTranslation();
  const today = useFormat().today();
  const { generateDraft } = useDraftWrites(draft);
  const form = useForm(
    draftSettingsSchema,
    getInitialSettings({ leagues, leagueId, draft, venueNames }, today),
    async settings => {
      await generateDraft(normalizeSettings(settings, selectLeagues(leagues, settings.divisionIds)));
      onGenerated();
      onClose();
    },
  );
  const { dirtyFields } = useFormState({ control: form.control });
  const chosenLeagues = selectLeagues(leagues, useWatch({ control: form.control, name: 'divisionIds' }));

  function updateDefaultDates(divisionIds) {
    if (dirtyFields.firstDate || dirtyFields.lastDate) return;
    const dates = getDefaultDates(selectLeagues(leagues, divisionIds), today);
    for (const [name, defaultValue] of Object.entries(dates)) form.resetField(name, { defaultValue });
  }

  const createOptions = (name, values) => values.map(value => ({ value, label: t(`schedule.${name}.${value}`) }));

  return (
    <FormSheet form={form} width={680} title={t('schedule.plan')} action={t('schedule.generate')} onClose={onClose}>
      {draft && (
        <Banner tone="info" icon="pin" title={t('schedule.replacesDraft')} body={t('schedule.replacesDraftBody')} />
      )}
      <DivisionsField form={form} leagues={leagues} onChange={updateDefaultDates} />
      <VenuesField form={form} leagues={chosenLeagues} />
      <Row align="flex-start">
        <DateField grow form={form} name="firstDate" label={t('schedule.firstDate')} />
        <DateField grow form={form} name="lastDate" label={t('schedule.lastDate')} />
      </Row>
      {chosenLeagues.length > 1 && (
        <ToggleField form={form} name="keepsLeagueDates" label={t('schedule.keepsLeagueDates')} />
      )}
      <WeeklyHoursFields form={form} label={t('schedule.nights')} hint={t('schedule.nightsHint')} />
      <PillsField
        form={form}
        name="meetings"
        label={t('schedule.format')}
        options={createOptions('meetings', [1, 2])}
      />
      <TextField
        form={form}
        name="gameCap"
        kind="number"
        label={t('schedule.gameCap')}
        placeholder={t('schedule.noCap')}
        hint={t('schedule.gameCapHint')}
      />
      <PillsField
        form={form}
        name="effort"
        label={t('schedule.effort')}
        hint={t('schedule.effortHint')}
        options={createOptions('efforts', ['default', 'thorough'])}
      />
    </FormSheet>
  );
};

export default SetupForm;
