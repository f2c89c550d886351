import { useTranslation } from 'react-i18next';
import { Icon, List, ListRow } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useNow } from '../../../utils/useNow';
import { useSports } from '../../sports/sportsApi';
import { describePlayingDates } from '../descriptions';

const LeagueFacts = ({ league }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const sport = useSports().get(league.sport);
  const now = useNow();
  const formatDeadline = instant => instant && `${format.date(instant)} · ${format.time(instant)}`;
  const facts = [
    { icon: sport.icon, label: t(`leagues.programs.${league.program}`), value: sport.name },
    { icon: 'calendar-range', label: t('leagues.playingDates'), value: describePlayingDates(league, t, format) },
    {
      icon: 'clipboard-edit-outline',
      label: t(new Date(league.regCloses) < now ? 'leagues.registrationClosed' : 'leagues.fields.regCloses'),
      value: formatDeadline(league.regCloses),
    },
    { icon: 'account-clock', label: t('leagues.fields.rosterDeadline'), value: formatDeadline(league.rosterDeadline) },
    {
      icon: 'account-group',
      label: league.playersNeeded ? t('leagues.neededToStart', { count: league.playersNeeded }) : undefined,
      value: t('leagues.rosterRange', { min: league.minRoster, max: league.maxRoster }),
    },
    {
      icon: 'timer-outline',
      label: t('leagues.gameLength'),
      value: t('leagues.minutes', { count: league.gameMinutes }),
    },
  ];

  return (
    <List>
      {facts
        .filter(fact => fact.value)
        .map(({ icon, label, value }) => (
          <ListRow key={icon} start={<Icon name={icon} tone="accent" />} title={value} subtitle={label} />
        ))}
    </List>
  );
};

export default LeagueFacts;
