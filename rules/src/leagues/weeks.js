import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { weekStartOf } from '../time/index.js';

const collectTeamIds = games => new Set(games.flatMap(game => [game.homeTeamId, game.awayTeamId]));

function findIdleTeams(teams, games) {
  const playingTeamIds = collectTeamIds(games);
  return teams.filter(team => !playingTeamIds.has(team.id));
}

function findByes(teams, weekGames) {
  if (!weekGames.length) return [];
  const idleAllWeek = findIdleTeams(teams, weekGames);
  if (idleAllWeek.length) return idleAllWeek.map(team => ({ ...team, date: null }));
  return Object.entries(groupBy(weekGames, 'date')).flatMap(([date, dayGames]) => {
    const idleTeams = findIdleTeams(teams, dayGames);
    return idleTeams.length === 1 ? [{ ...idleTeams[0], date }] : [];
  });
}

/**
 * Groups a division's `games`, each with its local `date`, into weeks: `{ startDate, gameCount, byes }`.
 * If the schedule has an odd number of teams, each has a bye in a regular-season week in which it has no game, or on a
 * `date` on which it alone has none.
 */
export function listScheduleWeeks(teams, games) {
  const isRegular = game => !game.isPlayoff;
  const scheduledTeamIds = collectTeamIds(games.filter(isRegular));
  const teamsWithByes = scheduledTeamIds.size % 2 === 1 ? teams.filter(team => scheduledTeamIds.has(team.id)) : [];
  const gamesByWeek = groupBy(sortBy(games, 'date'), game => weekStartOf(game.date));
  return Object.entries(gamesByWeek).map(([startDate, weekGames]) => ({
    startDate,
    gameCount: weekGames.length,
    byes: findByes(teamsWithByes, weekGames.filter(isRegular)),
  }));
}
