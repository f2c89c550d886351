import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { listRequiredPairs } from '../pairings.js';
import { buildAvailability } from './availability.js';
import { indexSlots } from './indexSlots.js';

/** The index of no game, slot or division. */
export const NONE = -1;

function createIndexLookup(items, kind) {
  const indexById = new Map(items.map((item, index) => [item.id, index]));
  return id => {
    if (!indexById.has(id)) throw new RangeError(`Unknown ${kind} id: ${id}`);
    return indexById.get(id);
  };
}

function indexDivision(teams, divisionSlots, { slotStart, slotWeek, slotIsLate, weekCount }) {
  const slots = sortBy(uniq(divisionSlots), slot => slotStart[slot]);
  const slotsByWeek = range(weekCount).map(() => []);
  for (const slot of slots) slotsByWeek[slotWeek[slot]].push(slot);
  const seasonMinutes = slots.length ? slotStart[slots.at(-1)] - slotStart[slots[0]] : 0;
  return {
    teams,
    slots: Int32Array.from(slots),
    slotsByWeek: slotsByWeek.map(weekSlots => Int32Array.from(weekSlots)),
    lateSlotsByWeek: slotsByWeek.map(weekSlots => Int32Array.from(weekSlots).filter(slot => slotIsLate[slot])),
    weeks: Int32Array.from(range(weekCount)).filter(week => slotsByWeek[week].length > 0),
    rematchGapMinutes: Math.floor(seasonMinutes / 4),
    games: [],
  };
}

/** Returns the bounds of each team's fair share of games in each week. A week without slots is unbounded. */
function buildWeekShares({ divisions, teamCount, weekCount, teamGames, fixedSlot, slotWeek }) {
  const weekMinimum = new Int16Array(teamCount * weekCount);
  const weekMaximum = new Int16Array(teamCount * weekCount).fill(2 ** 15 - 1);
  for (const { teams, weeks } of divisions) {
    const isInSeason = game => fixedSlot[game] === NONE || weeks.includes(slotWeek[fixedSlot[game]]);
    for (const team of teams) {
      const share = teamGames[team].filter(isInSeason).length / weeks.length;
      for (const week of weeks) {
        weekMinimum[team * weekCount + week] = Math.floor(share);
        weekMaximum[team * weekCount + week] = Math.ceil(share);
      }
    }
  }
  return { weekMinimum, weekMaximum };
}

function findRematches(games) {
  const rematch = new Int32Array(games.length).fill(NONE);
  const gamesByPair = groupBy(range(games.length), game => sortBy(games[game].teams).join());
  for (const [first, second] of Object.values(gamesByPair)) {
    if (second !== undefined) [rematch[first], rematch[second]] = [second, first];
  }
  return rematch;
}

/** Converts an instance to the arrays that the search reads. Teams, slots, divisions and games become indexes. */
export function buildModel(instance) {
  const getTeamIndex = createIndexLookup(instance.teams, 'team');
  const getSlotIndex = createIndexLookup(instance.slots, 'slot');
  const slotArrays = indexSlots(instance.slots, instance.timezone);
  const divisions = instance.divisions.map(({ teams, slots }) =>
    indexDivision(teams.map(getTeamIndex), slots.map(getSlotIndex), slotArrays),
  );
  const teamDivision = new Int32Array(instance.teams.length).fill(NONE);
  divisions.forEach(({ teams }, division) => teams.forEach(team => (teamDivision[team] = division)));

  const games = (instance.fixed ?? []).map(({ home, away, slot }) => ({
    teams: [home, away].map(getTeamIndex),
    slot: getSlotIndex(slot),
  }));
  const fixedPairsByDivision = groupBy(
    games.map(game => game.teams).filter(([home, away]) => teamDivision[home] === teamDivision[away]),
    ([home]) => teamDivision[home],
  );
  instance.divisions.forEach(({ meetings, gameCap, pairs, hasFixedSides = false }, index) => {
    const format = {
      teams: divisions[index].teams,
      meetings,
      gameCap,
      pairs: pairs?.map(pair => pair.map(getTeamIndex)),
    };
    for (const teams of listRequiredPairs(format, fixedPairsByDivision[index])) {
      divisions[index].games.push(games.length);
      games.push({ teams, slot: NONE, hasFixedSides });
    }
  });

  const teamGames = instance.teams.map(() => []);
  games.forEach(({ teams }, game) => teams.forEach(team => teamGames[team].push(game)));
  const teamLinks = instance.teams.map(() => []);
  for (const [a, b] of (instance.linked ?? []).map(pair => pair.map(getTeamIndex))) {
    teamLinks[a].push(b);
    teamLinks[b].push(a);
  }

  const model = {
    ...slotArrays,
    divisions,
    teamCount: instance.teams.length,
    teamDivision,
    teamGames,
    teamLinks,
    gameCount: games.length,
    gameDivision: games.map(game => divisions[teamDivision[game.teams[0]]]),
    firstTeam: Int32Array.from(games, game => game.teams[0]),
    secondTeam: Int32Array.from(games, game => game.teams[1]),
    fixedSlot: Int32Array.from(games, game => game.slot),
    hasFixedSides: games.map(game => game.slot !== NONE || game.hasFixedSides),
    rematch: findRematches(games),
  };
  const unavailableSlots = instance.teams.map(({ unavailable = [] }) => unavailable.map(getSlotIndex));
  return { ...model, ...buildAvailability(model, unavailableSlots), ...buildWeekShares(model) };
}
