import { tidyVenue, venueKey } from '../games/index.js';
import { createBoard, createProblem, findPlacementProblem } from './board.js';
import { DRAFT_LIMITS } from './schemas.js';

function applyChange(game, { startsAt = game.startsAt, venue = game.venue, isPinned = game.isPinned, swapsSides }) {
  const sides = swapsSides && { homeTeamId: game.awayTeamId, awayTeamId: game.homeTeamId };
  const placement = startsAt
    ? { startsAt: new Date(startsAt).toISOString(), venue: tidyVenue(venue), isPinned }
    : { startsAt: null, venue: '', isPinned: false };
  return { ...game, ...sides, ...placement };
}

/** Returns the draft that results from one edit of `draftEditSchema`. It does not check placements. */
export function applyDraftEdit(draft, { isUndo, changes = [] }) {
  const version = draft.version + 1;
  if (isUndo) {
    const previousGames = draft.history.at(-1) ?? [];
    const games = draft.games.map(game => previousGames.find(({ id }) => id === game.id) ?? game);
    return { ...draft, version, games, history: draft.history.slice(0, -1) };
  }
  const findChange = game => changes.find(({ gameId }) => gameId === game.id);
  const games = draft.games.map(game => (findChange(game) ? applyChange(game, findChange(game)) : game));
  return {
    ...draft,
    version,
    games,
    history: [...draft.history, draft.games.filter(findChange)].slice(-DRAFT_LIMITS.undoSteps),
  };
}

/** Returns a phrase that says why the moves among `changes` are refused, or null if they are allowed. */
export function findEditProblem(context, draft, changes, now) {
  const board = createBoard(context, applyDraftEdit(draft, { changes }).games);
  const movedIds = changes.filter(change => change.startsAt || change.venue !== undefined).map(change => change.gameId);
  const movedGames = movedIds.flatMap(id => board.games.filter(game => game.id === id));
  return movedGames.map(game => findPlacementProblem(board, game, now)).find(Boolean) ?? null;
}

/** Returns the changes that move `game` to `target`, `{ startsAt, venue, game }`. The target's game takes its place. */
export function listDropChanges(game, target) {
  const changes = [{ gameId: game.id, startsAt: target.startsAt, venue: target.venue, isPinned: true }];
  if (target.game) changes.push({ gameId: target.game.id, startsAt: game.startsAt, venue: game.venue, isPinned: true });
  return changes;
}

/** Returns a phrase that says why `game` cannot be dropped on `target`, or null. Both games must keep to their slots. */
export function findDropProblem(board, slotsByDivision, game, target, now) {
  if (target.game?.isPublished) return createProblem('published');

  function findMoveProblem(movedGame, { startsAt, venue }, otherGame) {
    const problem = findPlacementProblem(board, { ...movedGame, startsAt, venue }, now, otherGame?.id);
    if (problem) return problem;
    const key = venueKey(venue);
    const isOwnSlot = slotsByDivision
      .get(movedGame.divisionId)
      .some(slot => slot.startsAt === startsAt && slot.venueKey === key);
    return isOwnSlot
      ? null
      : createProblem('notInDivision', { division: board.divisionsById[movedGame.divisionId].name });
  }

  const isSwap = Boolean(target.game && game.startsAt);
  return findMoveProblem(game, target, target.game) ?? (isSwap ? findMoveProblem(target.game, game, game) : null);
}
