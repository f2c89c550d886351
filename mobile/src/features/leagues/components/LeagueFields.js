import { MAX_RULES_LENGTH, PROGRAMS } from '@pinnie/rules/leagues';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  DateTimeField,
  Grid,
  PillsField,
  Section,
  SelectField,
  Stack,
  Text,
  TextField,
  ToggleField,
} from '../../../components';
import SuggestedTextField from '../../../components/form/SuggestedTextField';
import { useLayout } from '../../../theme/useLayout';
import { useSports } from '../../sports/sportsApi';
import { useFilterOptions } from '../leaguesApi';
import DivisionFields from './DivisionFields';
import FieldRow from './FieldRow';

const SUGGESTED_SEASON_COUNT = 3;

const FieldGroup = ({ title, children }) => (
  <Section title={title}>
    <Card gap="lg">{children}</Card>
  </Section>
);

const LeagueFields = ({ form }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const seasons = useFilterOptions().data?.seasons.slice(0, SUGGESTED_SEASON_COUNT) ?? [];
  const sportOptions = useSports().all.map(sport => ({ value: sport.key, label: sport.name, icon: sport.icon }));
  const programOptions = PROGRAMS.map(value => ({ value, label: t(`leagues.programs.${value}`) }));
  const bindField = name => ({ form, name, label: t(`leagues.fields.${name}`) });
  const optionalDate = { clearable: true, placeholder: t('leagues.hints.optional') };
  const noLimit = t('leagues.hints.noLimit');

  return (
    <Grid columns={isWide ? 2 : 1} gap="xl">
      <Stack gap="xl">
        <FieldGroup title={t('leagues.groups.basics')}>
          <TextField {...bindField('name')} placeholder={t('leagues.hints.name')} autoCapitalize="words" />
          <SelectField {...bindField('sport')} options={sportOptions} />
          <SuggestedTextField
            {...bindField('season')}
            hint={t('leagues.hints.season')}
            suggestions={seasons}
            suggestionsLabel={t('leagues.recentSeasons')}
          />
          <PillsField {...bindField('program')} options={programOptions} />
          <ToggleField {...bindField('isGroupLeague')} hint={t('leagues.hints.isGroupLeague')} />
        </FieldGroup>
        <FieldGroup title={t('leagues.groups.dates')}>
          <DateTimeField {...bindField('regOpens')} />
          <DateTimeField {...bindField('regCloses')} />
          <DateTimeField {...bindField('rosterDeadline')} {...optionalDate} hint={t('leagues.hints.rosterDeadline')} />
          <FieldRow minWidth={200}>
            <DateField {...bindField('firstDate')} {...optionalDate} />
            <DateField {...bindField('lastDate')} {...optionalDate} />
          </FieldRow>
        </FieldGroup>
        <FieldGroup title={t('leagues.groups.play')}>
          <FieldRow>
            <TextField {...bindField('minRoster')} kind="number" />
            <TextField {...bindField('maxRoster')} kind="number" />
          </FieldRow>
          <FieldRow>
            <TextField {...bindField('playersNeeded')} kind="number" placeholder={t('leagues.hints.playersNeeded')} />
            <TextField {...bindField('gameMinutes')} kind="number" />
          </FieldRow>
          <TextField {...bindField('blockedTimesLimit')} kind="number" hint={t('leagues.hints.blockedTimesLimit')} />
        </FieldGroup>
      </Stack>
      <Stack gap="xl">
        <DivisionFields form={form} />
        <FieldGroup title={t('leagues.tabs.playoffs')}>
          <TextField {...bindField('playoffTeams')} kind="number" placeholder={noLimit} />
          <FieldRow>
            <TextField {...bindField('playoffMinSportsmanship')} kind="decimal" placeholder={noLimit} />
            <TextField {...bindField('playoffMaxForfeits')} kind="number" placeholder={noLimit} />
          </FieldRow>
          <Text variant="caption" tone="muted">
            {t('leagues.hints.gates')}
          </Text>
        </FieldGroup>
        <FieldGroup title={t('leagues.groups.rules')}>
          <TextField {...bindField('rulesText')} multiline rows={6} limit={MAX_RULES_LENGTH} />
        </FieldGroup>
      </Stack>
    </Grid>
  );
};

export default LeagueFields;
