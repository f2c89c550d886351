import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import meanBy from 'lodash/meanBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { weekStartOf } from '../time/index.js';
import { listTeamIds } from '../games/index.js';
import { hasOverlap } from './localTime.js';
import { LATE_START_MINUTE, getShareDeviation } from './objective.js';

function indexGamesByTeam(board) {
  const gamesByTeam = new Map(board.teams.map(team => [team.id, []]));
  for (const game of board.games) for (const teamId of listTeamIds(game)) gamesByTeam.get(teamId)?.push(game);
  return gamesByTeam;
}

const findSameDays = ({ team, games }) =>
  Object.entries(countBy(games, 'date'))
    .filter(([, count]) => count > 1)
    .map(([date, count]) => ({ team, date, count }));

const findConsecutiveDays = ({ team, games }) =>
  uniqBy(games, 'date')
    .filter(game => games.some(other => other.dayNumber === game.dayNumber + 1))
    .map(({ date }) => ({ team, date }));

function findUnevenWeeks({ team, games }, weeks) {
  const gameCounts = countBy(games, 'weekNumber');
  const weekCounts = weeks.map(({ weekNumber, date }) => ({
    team,
    date: weekStartOf(date),
    count: gameCounts[weekNumber] ?? 0,
  }));
  const share = meanBy(weekCounts, 'count');
  return weekCounts.filter(({ count }) => getShareDeviation(count, share) > 0);
}

function findUnevenSides({ team, games }) {
  const count = games.filter(game => game.homeTeamId === team.id).length;
  return Math.abs(2 * count - games.length) > 1 ? [{ team, count, total: games.length }] : [];
}

/**
 * Names every soft fault of the planner's objective among the eligible teams of `board`. Each finding has its `team`,
 * and a `date` or `count` where one applies. `lateHistogram` maps a number of late games to a number of teams.
 */
export function measureFairness(board, slotsByDivision) {
  const gamesByTeam = indexGamesByTeam(board);
  const records = board.teams
    .filter(team => board.divisionsById[team.divisionId] && !team.exclusion)
    .map(team => ({ team, games: gamesByTeam.get(team.id) }));
  const lateCounts = records.map(({ team, games }) => ({
    team,
    count: games.filter(game => game.startMinute >= LATE_START_MINUTE).length,
  }));
  const weeksByDivision = new Map([...slotsByDivision].map(([id, slots]) => [id, uniqBy(slots, 'weekNumber')]));

  return {
    linkedOverlap: board.linked.flatMap(([teamId, otherId]) =>
      gamesByTeam
        .get(teamId)
        .filter(game => gamesByTeam.get(otherId).some(other => hasOverlap(game, other)))
        .map(({ date }) => ({ team: board.teamsById[teamId], otherTeam: board.teamsById[otherId], date })),
    ),
    homeAway: records.flatMap(findUnevenSides),
    sameDay: records.flatMap(findSameDays),
    consecutiveDays: records.flatMap(findConsecutiveDays),
    weekSpread: records.flatMap(record => findUnevenWeeks(record, weeksByDivision.get(record.team.divisionId))),
    lateShare: Object.values(groupBy(lateCounts, 'team.divisionId')).flatMap(counts => {
      const share = meanBy(counts, 'count');
      return counts.filter(({ count }) => getShareDeviation(count, share) > 0);
    }),
    lateHistogram: countBy(lateCounts, 'count'),
  };
}
