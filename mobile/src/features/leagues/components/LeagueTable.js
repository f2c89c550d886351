import { LEAGUE_STATUSES, countTeams } from '@pinnie/rules/leagues';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { IconDisc, List, ListRow, Stack, Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { pinnieColors } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { useSports } from '../../sports/sportsApi';
import { describePlayingDates, describeSize } from '../descriptions';
import LeagueStatusBadge from './LeagueStatusBadge';

const TAB_PATH_BY_STATUS = { open: '/registration', playoffs: '/playoffs' };

const getEditorPath = league => `/admin/leagues/${league.id}${TAB_PATH_BY_STATUS[league.status] ?? ''}`;

const SportDisc = ({ league }) => {
  const sport = useSports().get(league.sport);
  return <IconDisc icon={sport.icon} color={pinnieColors[sport.color]} />;
};

const LeagueLabel = ({ league }) => {
  const { t } = useTranslation();
  return (
    <>
      <SportDisc league={league} />
      <Stack gap="none" grow>
        <Text variant="strong" lines={2}>
          {league.name}
        </Text>
        <Text variant="caption" tone="muted" lines={1}>
          {league.isGroupLeague ? `${league.season} · ${t('leagues.groupLeague')}` : league.season}
        </Text>
      </Stack>
    </>
  );
};

const createColumns = (t, format) => [
  {
    key: 'name',
    title: t('leagues.columns.league'),
    flex: 2,
    sortBy: league => league.name.toLowerCase(),
    render: league => <LeagueLabel league={league} />,
  },
  {
    key: 'status',
    title: t('leagues.columns.status'),
    width: 170,
    sortBy: league => LEAGUE_STATUSES.indexOf(league.status),
    render: league => <LeagueStatusBadge league={league} />,
  },
  {
    key: 'teams',
    title: t('leagues.columns.teams'),
    sortBy: countTeams,
    render: league =>
      t('leagues.capacity', { teamCount: countTeams(league), count: sumBy(league.divisions, 'maxTeams') }),
  },
  {
    key: 'regCloses',
    title: t('leagues.fields.regCloses'),
    sortBy: league => league.regCloses,
    render: league => format.date(league.regCloses),
  },
  {
    key: 'firstDate',
    title: t('leagues.playingDates'),
    sortBy: league => league.firstDate,
    render: league => describePlayingDates(league, t, format) ?? '–',
  },
];

const LeagueTable = ({ leagues }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  if (isWide)
    return (
      <Table label={t('leagues.title')} columns={createColumns(t, format)} rows={leagues} linkOf={getEditorPath} />
    );
  return (
    <List>
      {leagues.map(league => (
        <ListRow
          key={league.id}
          to={getEditorPath(league)}
          start={<SportDisc league={league} />}
          title={league.name}
          subtitle={describeSize(league, t)}
          end={<LeagueStatusBadge league={league} />}
        />
      ))}
    </List>
  );
};

export default LeagueTable;
