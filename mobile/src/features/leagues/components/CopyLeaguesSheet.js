import { leagueCopySchema, shiftLeagueDates } from '@pinnie/rules/leagues';
import xor from 'lodash/xor';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import {
  Card,
  DateField,
  FormSheet,
  Labeled,
  PillsField,
  TextField,
  Toggle,
  useField,
  useForm,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { describePlayingDates } from '../descriptions';

function describeNewDates(copy, t, format) {
  const registration = t('leagues.copy.registration', {
    from: format.shortDate(copy.regOpens),
    to: format.shortDate(copy.regCloses),
  });
  const dates = describePlayingDates(copy, t, format);
  return dates ? `${registration}\n${t('leagues.copy.games', { dates })}` : registration;
}

const LeagueSelection = ({ form, leagues }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: leagueIds, onChange, error } = useField(form, 'leagueIds');
  const regOpensDate = useWatch({ control: form.control, name: 'regOpensDate' });
  const selectedLeagues = leagues.filter(league => leagueIds.includes(league.id));
  const copies = shiftLeagueDates(selectedLeagues, regOpensDate, format.zone);
  return (
    <Labeled label={t('leagues.title')} error={error}>
      <Card gap="sm">
        {leagues.map(league => {
          const copy = copies.find(({ id }) => id === league.id);
          return (
            <Toggle
              key={league.id}
              label={league.name}
              hint={copy && describeNewDates(copy, t, format)}
              value={Boolean(copy)}
              onChange={() => onChange(xor(leagueIds, [league.id]))}
            />
          );
        })}
      </Card>
    </Labeled>
  );
};

/** Copies `leagues` to new dates, then calls `onCopied({ season, copies })`. `copies` is empty while offline. */
const CopyLeaguesSheet = ({ title, leagues, onCopied, onClose }) => {
  const { t } = useTranslation();
  const today = useFormat().today();
  const send = useSend();
  const defaults = { leagueIds: leagues.map(league => league.id), season: '', regOpensDate: today, status: 'draft' };

  const form = useForm(leagueCopySchema, defaults, async data => {
    const summary = { count: data.leagueIds.length, season: data.season };
    const reply = await send(
      {
        method: 'POST',
        url: '/leagues/copy',
        data,
        record: `newLeague:${data.season}`,
        label: t('leagues.copy.action', summary),
      },
      { done: t('leagues.copy.done', summary) },
    );
    onClose();
    onCopied({ season: data.season, copies: reply.data?.items ?? [] });
  });
  const selectedCount = useWatch({ control: form.control, name: 'leagueIds' }).length;
  const statusOptions = ['draft', 'open'].map(value => ({ value, label: t(`leagues.copy.statuses.${value}`) }));

  return (
    <FormSheet form={form} title={title} action={t('leagues.copy.action', { count: selectedCount })} onClose={onClose}>
      <TextField
        form={form}
        name="season"
        label={t('leagues.copy.newSeason')}
        placeholder={t('leagues.copy.newSeasonExample', { year: today.slice(0, 4) })}
      />
      <DateField form={form} name="regOpensDate" label={t('leagues.copy.regOpensDate')} hint={t('leagues.copy.hint')} />
      <PillsField form={form} name="status" label={t('leagues.copy.status')} options={statusOptions} />
      <LeagueSelection form={form} leagues={leagues} />
    </FormSheet>
  );
};

export default CopyLeaguesSheet;
