import { dayBounds, dayOf, weekStartOf } from '@pinnie/rules/time';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { EmptyState, Loaded, PagedList, Row, Select, Stack } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import { useGames } from '../../games/gamesApi';
import ScheduleExport from '../../imports/components/ScheduleExport';
import { useStandings } from '../../standings/standingsApi';
import { useScheduleWeeks } from '../leaguesApi';
import ScheduleWeek from './ScheduleWeek';

const PAGE_SIZE = 30;

/** Lists the games and byes of `weeks`, a page of games at a time. With `teamId`, only those of that team. */
const WeekList = ({ divisionId, teamId, myTeamId, weeks }) => {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const from = dayBounds(weeks[0].startDate, zone).from.toISOString();
  const games = useGames({ divisionId, teamId, from, limit: PAGE_SIZE });
  const gamesByWeek = groupBy(games.items, game => weekStartOf(dayOf(game.startsAt, zone)));
  const lastLoadedWeek = Object.keys(gamesByWeek).at(-1);
  const sections = weeks
    .filter(week => !games.hasMore || week.startDate <= lastLoadedWeek)
    .map(week => ({
      ...week,
      games: gamesByWeek[week.startDate] ?? [],
      byes: week.byes.filter(bye => !teamId || bye.id === teamId),
    }))
    .filter(week => week.games.length > 0 || week.byes.length > 0)
    .map(week => <ScheduleWeek key={week.startDate} week={week} myTeamId={myTeamId} />);
  const emptyState = <EmptyState icon="calendar-blank" title={t('leagues.noGames')} body={t('leagues.noGamesBody')} />;

  return (
    <PagedList list={games} empty={sections.length ? sections : emptyState}>
      {() => sections}
    </PagedList>
  );
};

const FilteredSchedule = ({ league, division, weeks }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const [weekParam, setWeekParam] = useParam('week');
  const [teamParam, setTeamParam] = useParam('team');
  const teams = sortBy(useStandings(division.id).data?.items, 'name');
  const teamId = teams.find(team => team.teamId === teamParam)?.teamId;

  const currentWeek = weeks.find(week => week.startDate >= weekStartOf(format.today()));
  const defaultWeek = teamId || !currentWeek ? weeks[0] : currentWeek;
  const firstWeek = weeks.find(week => week.startDate === weekParam) ?? defaultWeek;
  const weekOptions = weeks.map(week => ({
    value: week.startDate,
    label: t('leagues.fromWeek', { number: week.number }),
    note: `${format.shortDate(week.startDate)} · ${t('leagues.gameCount', { count: week.gameCount })}`,
  }));
  const teamOptions = teams.map(team => ({ value: team.teamId, label: team.name }));
  const exportButtons = <ScheduleExport leagueId={league.id} divisionId={division.id} />;

  return (
    <>
      <Row>
        <Stack grow>
          <Select
            label={t('leagues.weeks')}
            options={weekOptions}
            value={firstWeek.startDate}
            onChange={setWeekParam}
          />
        </Stack>
        <Stack grow>
          <Select
            label={t('leagues.table.team')}
            options={[{ value: '', label: t('leagues.allTeams') }, ...teamOptions]}
            value={teamId ?? ''}
            onChange={setTeamParam}
          />
        </Stack>
      </Row>
      {isWide && exportButtons}
      <WeekList
        divisionId={division.id}
        teamId={teamId}
        myTeamId={league.myTeamId}
        weeks={weeks.slice(weeks.indexOf(firstWeek))}
      />
      {!isWide && exportButtons}
    </>
  );
};

const DivisionSchedule = ({ league, division }) => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  return (
    <Loaded read={useScheduleWeeks(division.id)}>
      {({ items }) =>
        items.length ? (
          <FilteredSchedule
            league={league}
            division={division}
            weeks={items.map((week, index) => ({ ...week, number: index + 1 }))}
          />
        ) : (
          <EmptyState
            icon="calendar-blank"
            title={t('leagues.noSchedule')}
            body={t('leagues.noScheduleBody')}
            action={isAdmin && { label: t('leagues.buildSchedule'), to: `/admin/schedule?leagueId=${league.id}` }}
          />
        )
      }
    </Loaded>
  );
};

export default DivisionSchedule;
