import { isCalledOff, isFinished } from '@pinnie/rules/games';

export const acceptsResult = game => Boolean(game.home && game.away) && !isCalledOff(game) && game.status !== 'forfeit';
export const needsResult = game => acceptsResult(game) && !isFinished(game);

/** Moves keyboard focus between the score cells of a grid. Call `setGames` with its rows after each render. */
export function createGridFocus() {
  const cells = new Map();
  let games = [];
  const findRowIndex = gameId => games.findIndex(game => game.id === gameId);
  const focusCell = (gameId, side) => cells.get(`${gameId}:${side}`)?.focus();

  return {
    focusCell,

    setGames(rows) {
      games = rows.filter(acceptsResult);
    },

    registerCell(gameId, side, input) {
      if (input) cells.set(`${gameId}:${side}`, input);
      else cells.delete(`${gameId}:${side}`);
    },

    focusAdjacentRow: (gameId, side, offset) => focusCell(games[findRowIndex(gameId) + offset]?.id, side),

    focusNextUnscored: gameId => focusCell(games.slice(findRowIndex(gameId) + 1).find(needsResult)?.id, 'home'),
  };
}
