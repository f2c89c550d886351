import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import { findBlockedTime } from '../venues/index.js';
import { createBoard, findReservation } from './board.js';
import { listRequiredPairs } from './pairings.js';
import { planSeason } from './planner/planSeason.js';
import { buildSlots } from './slots.js';

// A playoff game whose teams are undecided still holds its venue, so each missing team gets a placeholder id.
const getPair = game => [game.homeTeamId ?? `${game.id}:home`, game.awayTeamId ?? `${game.id}:away`];

/**
 * Runs `planSeason` around the games of `board`. `getFormat(divisionId, teamIds)` returns the instance fields that say
 * which games a division needs. In the result, each game's `slot` is the slot itself.
 */
function planAroundBoard(board, settings, getFormat, { now, ...options }) {
  const filterUsable = memoize(slots =>
    slots.filter(slot => new Date(slot.startsAt) > now && !findReservation(board, slot)),
  );
  const allSlotsByDivision = buildSlots(board, settings);
  const listSlots = divisionId => filterUsable(allSlotsByDivision.get(divisionId) ?? []);
  const slotsById = new Map(
    uniq(board.divisions.map(({ id }) => listSlots(id)))
      .flat()
      .map(slot => [slot.id, slot]),
  );
  const eligibleTeams = groupBy(
    board.teams.filter(team => !team.exclusion),
    'divisionId',
  );
  const listUnavailable = team =>
    team?.blockedTimes.length
      ? listSlots(team.divisionId).filter(slot => findBlockedTime(team.blockedTimes, slot))
      : [];

  const instance = {
    timezone: board.timezone,
    slots: [
      ...slotsById.values(),
      ...board.games.map(({ id, venue, startsAt, minutes }) => ({ id, venue, startsAt, minutes })),
    ],
    divisions: board.divisions.map(({ id }) => {
      const teams = (eligibleTeams[id] ?? []).map(team => team.id);
      return { id, teams, slots: listSlots(id).map(slot => slot.id), ...getFormat(id, teams) };
    }),
    teams: uniq([...board.teams.map(team => team.id), ...board.games.flatMap(getPair)]).map(id => ({
      id,
      unavailable: listUnavailable(board.teamsById[id]).map(slot => slot.id),
    })),
    linked: board.linked,
    fixed: board.games.map(game => {
      const [home, away] = getPair(game);
      return { home, away, slot: game.id };
    }),
  };
  const { games, unplaced } = planSeason(instance, options);
  return { games: games.map(game => ({ ...game, slot: slotsById.get(game.slot) })), unplaced };
}

/**
 * Returns a draft's games: `pinnedGames` as they are, then every pair that is neither pinned nor published. A game
 * that does not fit has a null `startsAt`. `options` are those of `planSeason`, and `now`.
 */
export function planDraft(context, settings, pinnedGames, options) {
  const board = createBoard(context, pinnedGames);
  const existingGames = groupBy(
    [...context.publishedGames.filter(game => !game.isPlayoff), ...pinnedGames],
    'divisionId',
  );
  const getFormat = (divisionId, teams) => ({
    pairs: listRequiredPairs(
      { teams, meetings: settings.meetings, gameCap: settings.gameCap },
      existingGames[divisionId]?.map(getPair),
    ),
  });
  const { games, unplaced } = planAroundBoard(board, settings, getFormat, options);
  const plannedGames = [...games, ...unplaced].map(({ home, away, slot }) => ({
    divisionId: board.teamsById[home].divisionId,
    homeTeamId: home,
    awayTeamId: away,
    startsAt: slot?.startsAt ?? null,
    venue: slot?.venue ?? '',
    isPinned: false,
  }));
  return [...pinnedGames, ...plannedGames].map((game, index) => ({ ...game, id: index + 1 }));
}

/** Returns `{ gameId, startsAt, venue }` for each of `games` that fits. Both teams of a game must be in its division. */
export function planMakeUps(context, settings, games, options) {
  const gamesByDivision = groupBy(games, 'divisionId');
  const gamesByPair = groupBy(games, game => getPair(game).join());
  const getFormat = (divisionId, eligibleTeamIds) => {
    const pairs = (gamesByDivision[divisionId] ?? []).map(getPair);
    return { pairs, hasFixedSides: true, teams: uniq([...eligibleTeamIds, ...pairs.flat()]) };
  };
  return planAroundBoard(createBoard(context, []), settings, getFormat, options).games.map(({ home, away, slot }) => ({
    gameId: gamesByPair[[home, away].join()].shift().id,
    startsAt: new Date(slot.startsAt),
    venue: slot.venue,
  }));
}
