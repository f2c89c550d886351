import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { listTeamIds, venueKey } from '../games/index.js';
import { MINUTE_MS } from '../time/index.js';
import { phrase } from '../validation/index.js';
import { findBlockedTime, getOpenRanges, isVenueClosed } from '../venues/index.js';
import { getLocalInterval, hasOverlap } from './localTime.js';

export const createProblem = (name, values) => phrase(`schedule.problems.${name}`, values);

function locateEvent(event, timezone) {
  const minutes = (new Date(event.endsAt) - new Date(event.startsAt)) / MINUTE_MS;
  return { ...event, ...getLocalInterval(event.startsAt, minutes, timezone), minutes, venueKey: venueKey(event.venue) };
}

function locateDraftGame({ divisionsById, timezone }, game) {
  const minutes = divisionsById[game.divisionId].gameMinutes;
  return { ...game, ...getLocalInterval(game.startsAt, minutes, timezone), minutes, venueKey: venueKey(game.venue) };
}

/**
 * Indexes a draft's games together with everything that they must work around. `context` has `timezone`, `divisions`,
 * `teams`, `linked`, `venues`, `publishedGames` and `reservations`. The board's `games` are all those that hold a slot.
 */
export function createBoard(context, draftGames) {
  const board = {
    ...context,
    divisionsById: keyBy(context.divisions, 'id'),
    teamsById: keyBy(context.teams, 'id'),
    venuesByKey: new Map(context.venues.map(venue => [venueKey(venue.name), venue])),
  };
  const knownGames = draftGames.filter(game => board.divisionsById[game.divisionId]);
  const games = [
    ...context.publishedGames
      .filter(game => game.status !== 'postponed')
      .map(game => ({ ...locateEvent(game, context.timezone), isPublished: true })),
    ...knownGames.filter(game => game.startsAt).map(game => locateDraftGame(board, game)),
  ];
  const reservations = context.reservations.map(reservation => locateEvent(reservation, context.timezone));
  return {
    ...board,
    draftGames: knownGames,
    games,
    gamesByDay: groupBy(games, 'dayNumber'),
    reservationsByDay: groupBy(reservations, 'dayNumber'),
  };
}

const listOverlapping = (eventsByDay, interval) =>
  [-1, 0, 1].flatMap(
    offset => eventsByDay[interval.dayNumber + offset]?.filter(event => hasOverlap(event, interval)) ?? [],
  );

export const listOverlappingGames = (board, interval) => listOverlapping(board.gamesByDay, interval);

/** Returns the class or call-off that holds a slot's venue. A reservation whose `venue` is null holds every venue. */
export const findReservation = (board, slot) =>
  listOverlapping(board.reservationsByDay, slot).find(
    ({ venue, venueKey: key }) => venue === null || key === slot.venueKey,
  );

function findTeamProblem(board, game) {
  for (const team of listTeamIds(game).map(id => board.teamsById[id])) {
    if (!team) return createProblem('teamGone');
    if (team.divisionId !== game.divisionId) return createProblem('teamMoved', { team: team.name });
    if (team.exclusion) return createProblem(team.exclusion, { team: team.name });
    if (findBlockedTime(team.blockedTimes, game)) return createProblem('blockedTime', { team: team.name });
  }
  return null;
}

function findVenueProblem(board, game) {
  const reservation = findReservation(board, game);
  if (reservation) return createProblem('reserved', { title: reservation.title });
  const venue = board.venuesByKey.get(game.venueKey);
  if (!venue) return null;
  if (isVenueClosed(venue, game.date)) return createProblem('venueClosed', { venue: venue.name });
  const isWithin = open => open.startMinute <= game.startMinute && game.endMinute <= open.endMinute;
  const isOpen = !venue.hours.length || getOpenRanges(venue, game.date).some(isWithin);
  return isOpen ? null : createProblem('outsideHours', { venue: venue.name });
}

function findClash(board, game, ignoredGameId) {
  const others = listOverlappingGames(board, game).filter(other => other.id !== game.id && other.id !== ignoredGameId);
  for (const other of others) {
    const team = board.teamsById[listTeamIds(game).find(id => listTeamIds(other).includes(id))];
    if (team) return createProblem(other.venue ? 'teamBusyAt' : 'teamBusy', { team: team.name, venue: other.venue });
  }
  const isVenueBusy = game.venueKey !== null && others.some(other => other.venueKey === game.venueKey);
  return isVenueBusy ? createProblem('venueBusy', { venue: game.venue }) : null;
}

/** Returns a phrase that says why `draftGame` cannot be played at its `startsAt` and `venue`, or null if it can. */
export function findPlacementProblem(board, draftGame, now, ignoredGameId) {
  const game = locateDraftGame(board, draftGame);
  if (new Date(game.startsAt) < now) return createProblem('past');
  return findClash(board, game, ignoredGameId) ?? findTeamProblem(board, game) ?? findVenueProblem(board, game);
}

/** Lists `{ game, problem }` for every placed draft game that cannot be published. A pair may meet `meetings` times. */
export function listDraftProblems(board, { meetings }, now) {
  const getPairKey = game => [game.divisionId, ...listTeamIds(game).sort()].join();
  const placedGames = board.games.filter(game => !game.isPublished);
  const meetingCounts = countBy([...board.publishedGames.filter(game => !game.isPlayoff), ...placedGames], getPairKey);
  const findProblem = game =>
    meetingCounts[getPairKey(game)] > meetings
      ? createProblem('alreadyPublished')
      : findPlacementProblem(board, game, now);
  return placedGames.map(game => ({ game, problem: findProblem(game) })).filter(({ problem }) => problem);
}

/** Lists the teams of the board's divisions that are ineligible, or that have no game in the draft or published. */
export function listLeftOutTeams(board) {
  const scheduledIds = new Set([...board.draftGames, ...board.publishedGames].flatMap(listTeamIds));
  const teams = board.teams.filter(team => board.divisionsById[team.divisionId]);
  const eligibleCounts = countBy(
    teams.filter(team => !team.exclusion),
    'divisionId',
  );
  const getReason = team => team.exclusion ?? (eligibleCounts[team.divisionId] > 1 ? 'unscheduled' : 'noOpponent');
  return teams
    .filter(team => team.exclusion || !scheduledIds.has(team.id))
    .map(team => ({ ...team, reason: getReason(team) }));
}
