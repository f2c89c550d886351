import { logChange } from '../changeLog/logChange.js';

/** Logs a staff action on a game from `selectGames`. */
export const logGame = (ctx, action, game) =>
  logChange(
    ctx,
    `games.log.${action}`,
    {
      home: game.home?.name ?? '?',
      away: game.away?.name ?? '?',
      homeScore: game.homeScore,
      awayScore: game.awayScore,
    },
    { link: `/games/${game.id}` },
  );
