import groupBy from 'lodash/groupBy.js';
import isMatch from 'lodash/isMatch.js';
import keyBy from 'lodash/keyBy.js';
import { isCalledOff, listTeamIds, venueKey } from '../games/index.js';
import { DAY_MS, addMinutes } from '../time/index.js';
import { createProblem } from './readLine.js';

const getIdentity = (game, startsAt) => [...listTeamIds(game).sort(), +startsAt].join();
const getUtcDay = game => Math.floor(game.startsAt / DAY_MS);

/** Restates a line's result from the point of view of `stored`, whose home team may be the line's away team. */
function orientResult({ result, homeTeamId }, stored) {
  if (!result || homeTeamId === stored.homeTeamId) return result;
  const forfeitedBy = { home: 'away', away: 'home' }[result.forfeitedBy] ?? result.forfeitedBy;
  return { ...result, homeScore: result.awayScore, awayScore: result.homeScore, forfeitedBy };
}

function compareWithKnown(game, known) {
  const result = orientResult(game, known);
  if (!result || isMatch(known.result ?? known, result))
    return { outcome: 'skipped', reason: known.line ? 'repeated' : 'exists' };
  if (known.status === 'scheduled' && !known.isPlayoff)
    return { outcome: 'result', gameId: known.id, storedResult: result };
  return { outcome: 'problem', problems: [createProblem('differentResult')] };
}

function findWithdrawal(game, teamsById) {
  const team = listTeamIds(game)
    .map(id => teamsById[id])
    .find(({ withdrawnAt }) => withdrawnAt);
  return team && !game.result ? createProblem('withdrawn', { team: team.name }) : null;
}

function findClash(game, gamesByDay, teamsById) {
  const overlapping = [-1, 0, 1]
    .flatMap(offset => gamesByDay[getUtcDay(game) + offset] ?? [])
    .filter(other => other.startsAt < game.endsAt && game.startsAt < other.endsAt);
  for (const other of overlapping) {
    const source = other.line ? 'Line' : 'Published';
    const teamId = listTeamIds(game).find(id => listTeamIds(other).includes(id));
    if (teamId) return createProblem(`teamClash${source}`, { team: teamsById[teamId].name, line: other.line });
    if (game.venue && venueKey(game.venue) === venueKey(other.venue))
      return createProblem(`venueClash${source}`, { venue: other.venue, line: other.line });
  }
  return null;
}

/**
 * Checks each new line of `parseSchedule` against `storedGames` and the lines before it. Its `outcome` stays new, or
 * becomes result (for a stored game without one), skipped or problem.
 */
export function reconcileGames(lines, { league, teams, storedGames }) {
  const teamsById = keyBy(teams, 'id');
  const gamesByDay = groupBy(
    storedGames.filter(game => !isCalledOff(game)),
    getUtcDay,
  );
  const knownGames = new Map([
    ...storedGames.filter(game => game.importedStartsAt).map(game => [getIdentity(game, game.importedStartsAt), game]),
    ...storedGames.map(game => [getIdentity(game, game.startsAt), game]),
  ]);

  return lines.map(line => {
    if (line.outcome !== 'new') return line;
    const game = { ...line, endsAt: addMinutes(line.startsAt, league.gameMinutes) };
    const identity = getIdentity(game, game.startsAt);
    if (knownGames.has(identity)) {
      const decision = compareWithKnown(game, knownGames.get(identity));
      if (decision.outcome === 'result') knownGames.set(identity, game);
      return { ...line, ...decision };
    }
    const problem = findWithdrawal(game, teamsById) ?? findClash(game, gamesByDay, teamsById);
    if (problem) return { ...line, outcome: 'problem', problems: [problem] };
    knownGames.set(identity, game);
    (gamesByDay[getUtcDay(game)] ??= []).push(game);
    return line;
  });
}
