import { SIDES, createResultSchema } from '../games/index.js';
import { check } from '../validation/index.js';

const FORFEIT_PATTERN = /^\s*f\s*$/i;

/**
 * Parses the two typed cells of a result, `{ home, away }`, where "F" marks a side that forfeited.
 * Returns `{ change }`, or `{ side, problem }` for the first invalid cell.
 */
export function parseResultInput(game, input) {
  const forfeitingSides = SIDES.filter(side => FORFEIT_PATTERN.test(input[side]));
  if (forfeitingSides.length > 0) {
    return { change: { status: 'forfeit', forfeitedBy: forfeitingSides.length === 2 ? 'both' : forfeitingSides[0] } };
  }
  const { value, problems } = check(createResultSchema(game), { homeScore: input.home, awayScore: input.away });
  if (value) return { change: { status: 'final', ...value } };
  const side = problems.homeScore ? 'home' : 'away';
  return { side, problem: problems[`${side}Score`] };
}
