import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { EXPERIENCE_LEVELS, MAX_FORMED_TEAMS, WEEKDAYS } from './schemas.js';

/** The nights on which `division` plays and all of `players` are available. A division without nights plays on any. */
const getSharedNights = (division, players) =>
  intersection(division.nights.length ? division.nights : WEEKDAYS, ...players.map(player => player.nights));

/** The division and night with the most available agents, among divisions that `teams` have not filled. */
function findLargestPool(divisions, teams, agents) {
  const pools = divisions.flatMap(division => {
    const vacancyCount = division.vacancyCount - teams.filter(team => team.division === division).length;
    if (vacancyCount <= 0) return [];
    return getSharedNights(division, []).map(night => ({
      division,
      vacancyCount,
      agents: agents.filter(agent => agent.nights.includes(night)),
    }));
  });
  return maxBy(pools, pool => pool.agents.length);
}

/** Takes an even share of `pool`. The least flexible agents go first, which leaves the others for other nights. */
function selectPlayers(pool, { teamSize, minRoster }) {
  const poolSize = pool.agents.length;
  const teamCount = Math.min(Math.ceil(poolSize / teamSize), Math.floor(poolSize / minRoster), pool.vacancyCount);
  const playerCount = Math.min(teamSize, Math.ceil(poolSize / teamCount));
  return sortBy(pool.agents, agent => agent.nights.length).slice(0, playerCount);
}

/**
 * Groups `agents` (`{ nights, experience }`) into teams of about `teamSize` within the roster limits, each with a
 * shared night in one of `divisions` (`{ id, nights, vacancyCount }`). Returns `{ teams, unassigned }`, where a team
 * is `{ divisionId, nights, players }` with its most experienced player first.
 */
export function formTeams({ agents, divisions, teamSize, minRoster, maxRoster }) {
  const teams = [];
  let remainingAgents = agents;
  while (teams.length < MAX_FORMED_TEAMS) {
    const pool = findLargestPool(divisions, teams, remainingAgents);
    if (!pool || pool.agents.length < minRoster) break;
    const players = selectPlayers(pool, { teamSize, minRoster });
    teams.push({ division: pool.division, players });
    remainingAgents = difference(remainingAgents, players);
  }

  const unassigned = [];
  for (const agent of remainingAgents) {
    const compatibleTeams = teams.filter(
      ({ division, players }) =>
        players.length < maxRoster && getSharedNights(division, [...players, agent]).length > 0,
    );
    const smallestTeam = minBy(compatibleTeams, team => team.players.length);
    if (smallestTeam) smallestTeam.players.push(agent);
    else unassigned.push(agent);
  }

  return {
    teams: teams.map(({ division, players }) => ({
      divisionId: division.id,
      nights: getSharedNights(division, players),
      players: sortBy(players, player => -EXPERIENCE_LEVELS.indexOf(player.experience)),
    })),
    unassigned,
  };
}
