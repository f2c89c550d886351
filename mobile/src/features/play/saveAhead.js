import { dayBounds, weekStartOf } from '@pinnie/rules/time';
import uniq from 'lodash/uniq';
import { MY_RESULTS_FILTERS, MY_SCHEDULE_FILTERS } from '../scoreboard/scoreboardApi';

const SCHEDULE_PAGE_SIZE = 30;

/** Saves the reads of a league's Schedule tab, whose first page starts at the current week. */
async function saveDivisionSchedule({ save, me, today }, divisionId) {
  const weeks = await save(`/divisions/${divisionId}/weeks`);
  const currentWeek = weeks.items.find(week => week.startDate >= weekStartOf(today));
  if (!currentWeek) return;
  const from = dayBounds(currentWeek.startDate, me.school.timezone).from.toISOString();
  await save('/games', { divisionId, from, limit: SCHEDULE_PAGE_SIZE });
}

/** Saves Play, the user's full schedule, and the screens that Play's games link to. One failure stops no other read. */
async function saveAhead(context) {
  const { save } = context;
  const play = await save('/me/play');
  const games = [...play.upcomingGames, ...play.calledOffGames];
  const teamIds = uniq([...play.teamIds, ...games.flatMap(game => [game.homeTeamId, game.awayTeamId])]).filter(Boolean);
  const divisionIds = uniq(games.map(game => game.divisionId));
  const gameUrls = games.flatMap(game => [
    `/games/${game.id}`,
    `/leagues/${game.leagueId}`,
    `/divisions/${game.divisionId}/standings`,
  ]);
  const urls = [
    '/me/teams',
    '/me/inbox/unread',
    ...uniq(gameUrls),
    ...play.upcomingGames.map(game => `/games/${game.id}/attendance`),
    ...teamIds.map(id => `/teams/${id}`),
  ];
  await Promise.allSettled([
    save('/games', MY_SCHEDULE_FILTERS),
    save('/games', MY_RESULTS_FILTERS),
    ...divisionIds.map(divisionId => saveDivisionSchedule(context, divisionId)),
    ...urls.map(url => save(url)),
    ...play.teamIds.map(teamId => save('/games', { teamId })),
  ]);
}

export default saveAhead;
