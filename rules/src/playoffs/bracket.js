import chunk from 'lodash/chunk.js';
import isMatch from 'lodash/isMatch.js';
import { SIDES, isFinished, winnerSide } from '../games/results.js';

export const MAX_BRACKET_TEAMS = 64;

const UNDECIDED = { isDecided: false, team: null };
const NO_TEAM = { isDecided: true, team: null };

export const countRounds = teamCount => Math.ceil(Math.log2(teamCount));

/** Returns the seed numbers of the first round from top to bottom, such as 1, 4, 2, 3 for two rounds. */
function listSeedOrder(roundCount) {
  if (roundCount === 0) return [1];
  return listSeedOrder(roundCount - 1).flatMap(seed => [seed, 2 ** roundCount + 1 - seed]);
}

/** Whether `game` has a score or result that was entered for its current teams. */
export const hasEnteredResult = game => !game.isWalkover && (isFinished(game) || game.homeScore != null);

/** Returns the `homeTeamId` and `awayTeamId` that the game of a match should have. */
export const getMatchTeamIds = ({ home, away }) => ({
  homeTeamId: home.team?.id ?? null,
  awayTeamId: away.team?.id ?? null,
});

function findAbsentSide(entrants, game) {
  if (game && hasEnteredResult(game)) return null;
  // A recorded walkover stands even if its winner withdraws afterwards.
  if (game?.forfeitedBy && isMatch(game, getMatchTeamIds(entrants))) return game.forfeitedBy;
  const absentSides = SIDES.filter(side => !entrants[side].team || entrants[side].team.isWithdrawn);
  return absentSides.length === 2 ? 'both' : (absentSides[0] ?? null);
}

function resolveMatch(entrants, game) {
  if (!SIDES.every(side => entrants[side].isDecided)) return { absentSide: null, winner: UNDECIDED };
  const absentSide = findAbsentSide(entrants, game);
  const result = absentSide ? { status: 'forfeit', forfeitedBy: absentSide } : game;
  if (!result || !isFinished(result)) return { absentSide, winner: UNDECIDED };
  return { absentSide, winner: entrants[winnerSide(result)] ?? NO_TEAM };
}

/**
 * Derives a single-elimination bracket from `seeds` (teams, best first) and the results of `games`, each of which has
 * a `round` (from 1) and a `position` (from 0). Returns the matches in order of round and position.
 *
 * A match's `home`, `away` and `winner` are `{ isDecided, team }`. A decided entrant has no team opposite a bye or after
 * a double forfeit. `absentSide` is the side, or 'both', that loses without playing: it has no team or a withdrawn one.
 */
export function resolveBracket(seeds, games = []) {
  const matches = [];
  let entrants = listSeedOrder(countRounds(seeds.length)).map(seed =>
    seed > seeds.length ? NO_TEAM : { isDecided: true, team: { ...seeds[seed - 1], seed } },
  );
  for (let round = 1; entrants.length > 1; round++) {
    const roundMatches = chunk(entrants, 2).map(([home, away], position) => {
      const game = games.find(candidate => candidate.round === round && candidate.position === position);
      const isBye = round === 1 && !away.team;
      const outcome = isBye ? { absentSide: 'away', winner: home } : resolveMatch({ home, away }, game);
      return { round, position, home, away, isBye, game, ...outcome };
    });
    matches.push(...roundMatches);
    entrants = roundMatches.map(match => match.winner);
  }
  return matches;
}

/** Whether the winner of `match` plays in `nextMatch`. Either may also be a game with `round` and `position`. */
export const isFeeder = (match, nextMatch) =>
  match.round + 1 === nextMatch.round && Math.floor(match.position / 2) === nextMatch.position;

export function formatRoundName(round, roundCount, t) {
  const key = ['final', 'semifinals', 'quarterfinals'][roundCount - round] ?? 'roundOf';
  return t(`rules.playoffs.rounds.${key}`, { teamCount: 2 ** (roundCount - round + 1) });
}
