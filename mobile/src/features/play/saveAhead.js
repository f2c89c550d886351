import uniq from 'lodash/uniq';
import { MY_RESULTS_FILTERS, MY_SCHEDULE_FILTERS } from '../scoreboard/scoreboardApi';

/** Saves Play, the user's full schedule, and the screens that Play's games link to. One failure stops no other read. */
async function saveAhead({ save }) {
  const play = await save('/me/play');
  const games = [...play.upcomingGames, ...play.calledOffGames];
  const teamIds = uniq([...play.teamIds, ...games.flatMap(game => [game.homeTeamId, game.awayTeamId])]).filter(Boolean);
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
    ...urls.map(url => save(url)),
    ...play.teamIds.map(teamId => save('/games', { teamId })),
  ]);
}

export default saveAhead;
