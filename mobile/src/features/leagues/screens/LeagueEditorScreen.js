import { leagueSchema } from '@pinnie/rules/leagues';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend, useWaiting } from '../../../api';
import { useForm, useLeaveGuard } from '../../../components';
import FormFooter from '../components/FormFooter';
import LeagueConsole from '../components/LeagueConsole';
import LeagueFields from '../components/LeagueFields';
import { useLeague } from '../leaguesApi';

/** Returns the editable fields of `league`, with the edits that are still in the outbox applied. */
function useSavedValues(league) {
  const writes = useWaiting(`league:${league.id}`);
  return useMemo(() => {
    const edits = writes
      .filter(write => write.method === 'PATCH' && write.state !== 'refused')
      .map(write => write.data);
    return leagueSchema.cast(Object.assign({}, league, ...edits), { stripUnknown: true });
  }, [league, writes]);
}

const LeagueEditor = ({ read }) => {
  const { t } = useTranslation();
  const send = useSend();
  const { id } = read.data;
  const savedValues = useSavedValues(read.data);

  const form = useForm(leagueSchema, savedValues, async values => {
    // Sending only the changed fields preserves what a colleague changed in the others meanwhile.
    const data = pickBy(values, (value, name) => !isEqual(value, form.formState.defaultValues[name]));
    const label = t('leagues.saveLabel', { league: values.name });
    await send(
      { method: 'PATCH', url: `/leagues/${id}`, data, record: `league:${id}`, label },
      { done: t('common.saved') },
    );
    form.reset(values);
  });
  useLeaveGuard(form);

  const { reset, formState } = form;
  const isStale = !formState.isDirty && !isEqual(formState.defaultValues, savedValues);
  useEffect(() => {
    if (isStale) reset(savedValues);
  }, [isStale, reset, savedValues]);

  return (
    <LeagueConsole
      read={read}
      tab="settings"
      footer={formState.isDirty && <FormFooter form={form} label={t('leagues.saveChanges')} />}
    >
      {() => <LeagueFields form={form} />}
    </LeagueConsole>
  );
};

const LeagueEditorScreen = ({ route }) => {
  const read = useLeague(route.params.id);
  return read.data ? <LeagueEditor key={read.data.id} read={read} /> : <LeagueConsole read={read} tab="settings" />;
};

export default LeagueEditorScreen;
