import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import orderBy from 'lodash/orderBy.js';
import round from 'lodash/round.js';
import { MAX_BRACKET_TEAMS } from './bracket.js';

const countGames = team => team.wins + team.losses + team.ties;
const createPerGameMeasure = getTotal => team => getTotal(team) / (countGames(team) || 1);

// Divisions can play different numbers of games, so teams of different divisions are compared by averages.
const CROSS_DIVISION_MEASURES = [
  createPerGameMeasure(team => team.points),
  createPerGameMeasure(team => team.pointsFor - team.pointsAgainst),
  createPerGameMeasure(team => team.pointsFor),
];

/** Returns the rule that keeps `team` out of the league's playoffs, or null. Ratings are compared to two decimals. */
export function findExclusion(team, { playoffMinSportsmanship, playoffMaxForfeits }) {
  if (team.isWithdrawn) return 'withdrawn';
  if (playoffMaxForfeits != null && team.forfeits > playoffMaxForfeits) return 'forfeits';
  const isRated = playoffMinSportsmanship != null && team.sportsmanshipAvg != null;
  return isRated && round(team.sportsmanshipAvg, 2) < round(playoffMinSportsmanship, 2) ? 'sportsmanship' : null;
}

function rankDivision(divisionTeams, league) {
  const hasResults = divisionTeams.some(team => countGames(team) > 0);
  let qualifierCount = 0;
  return orderBy(divisionTeams, 'rank').map(team => {
    const exclusion = findExclusion(team, league) ?? (hasResults && countGames(team) === 0 ? 'noGames' : null);
    return { ...team, exclusion, qualifierRank: exclusion ? null : ++qualifierCount };
  });
}

function isOrderedByName(team, other) {
  const getMeasures = candidate => CROSS_DIVISION_MEASURES.map(measure => measure(candidate));
  if (team.divisionId !== other.divisionId)
    return team.qualifierRank === other.qualifierRank && isEqual(getMeasures(team), getMeasures(other));
  const hasSameTotals = ['points', 'pointsFor', 'pointsAgainst'].every(field => team[field] === other[field]);
  return hasSameTotals && team.tiebreak === 'name' && other.tiebreak === 'name';
}

/**
 * Orders the standings rows of one or more divisions for seeding: every division's best qualifier, then every second
 * best, and so on. Each `qualified` team has `tiedWith`, the ids of the teams from which only its name separates it.
 * Each `excluded` team has its `exclusion`.
 */
export function rankCandidates(teams, league) {
  const candidates = Object.values(groupBy(teams, 'divisionId')).flatMap(division => rankDivision(division, league));
  const ordered = orderBy(
    candidates.filter(team => !team.exclusion),
    ['qualifierRank', ...CROSS_DIVISION_MEASURES, 'name'],
    ['asc', 'desc', 'desc', 'desc', 'asc'],
  );
  const findTiedIds = team =>
    ordered.filter(other => other !== team && isOrderedByName(team, other)).map(({ id }) => id);
  return {
    qualified: ordered.map(team => ({ ...team, tiedWith: findTiedIds(team) })),
    excluded: candidates.filter(team => team.exclusion),
  };
}

export function getDefaultTeamCount({ playoffTeams }, divisionCount, qualifiedCount) {
  const configuredCount = playoffTeams ? Math.max(2, playoffTeams * divisionCount) : qualifiedCount;
  return Math.min(configuredCount, qualifiedCount, MAX_BRACKET_TEAMS);
}
