import { newLeagueSchema } from '@pinnie/rules/leagues';
import { addDays, atLocal } from '@pinnie/rules/time';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { Screen, useForm, useLeaveGuard } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { go } from '../../../navigation';
import { NEW_DIVISION } from '../components/DivisionFields';
import FormFooter from '../components/FormFooter';
import LeagueFields from '../components/LeagueFields';

const DEFAULT_REGISTRATION_DAYS = 14;

const createDefaults = (t, { today, zone }) => ({
  name: '',
  sport: '',
  season: '',
  program: 'intramural',
  isGroupLeague: false,
  regOpens: atLocal(today(), '00:00', zone).toISOString(),
  regCloses: atLocal(addDays(today(), DEFAULT_REGISTRATION_DAYS), '23:00', zone).toISOString(),
  rosterDeadline: null,
  firstDate: null,
  lastDate: null,
  minRoster: 5,
  maxRoster: 12,
  playersNeeded: null,
  gameMinutes: 60,
  blockedTimesLimit: 3,
  playoffTeams: 4,
  playoffMinSportsmanship: null,
  playoffMaxForfeits: null,
  rulesText: '',
  divisions: [{ ...NEW_DIVISION, name: t('leagues.firstDivision') }],
});

const NewLeagueScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSend();
  const form = useForm(newLeagueSchema, createDefaults(t, format), async data => {
    const label = t('leagues.saveLabel', { league: data.name });
    const reply = await send(
      { method: 'POST', url: '/leagues', data, record: `newLeague:${data.name}`, label },
      { done: t('leagues.created') },
    );
    go(reply.isWaiting ? '/admin/leagues' : `/admin/leagues/${reply.data.id}`, { replace: true });
  });
  useLeaveGuard(form);

  return (
    <Screen
      title={t('leagues.newLeague')}
      subtitle={t('leagues.startsAsDraft')}
      footer={<FormFooter form={form} label={t('leagues.createLeague')} />}
    >
      <LeagueFields form={form} />
    </Screen>
  );
};

export default NewLeagueScreen;
