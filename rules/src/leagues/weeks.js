import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { weekStartOf } from '../time/index.js';

function findIdleTeams(teams, games) {
  const playingTeamIds = new Set(games.flatMap(game => [game.homeTeamId, game.awayTeamId]));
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
 * A team has a bye in a regular-season week in which it has no game, or on a `date` on which it alone has none.
 * A team that is not in the schedule at all has no byes.
 */
export function listScheduleWeeks(teams, games) {
  const isRegular = game => !game.isPlayoff;
  const unscheduledTeams = findIdleTeams(teams, games.filter(isRegular));
  const scheduledTeams = teams.filter(team => !unscheduledTeams.includes(team));
  const gamesByWeek = groupBy(sortBy(games, 'date'), game => weekStartOf(game.date));
  return Object.entries(gamesByWeek).map(([startDate, weekGames]) => ({
    startDate,
    gameCount: weekGames.length,
    byes: findByes(scheduledTeams, weekGames.filter(isRegular)),
  }));
}
