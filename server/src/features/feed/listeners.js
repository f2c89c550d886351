import { refreshGameEvents } from './gameEvents.js';
import { recordUnlocks } from './unlockEvents.js';

export default {
  async gamesSettled(ctx, { games }) {
    await refreshGameEvents(ctx, games);
    ctx.changed('feed');
  },

  async awardsChanged(ctx, { granted, quiet }) {
    // A quiet award with no game is dated by its backfill, not by when it was earned.
    await recordUnlocks(ctx, quiet ? granted.filter(award => award.gameId) : granted);
    ctx.changed('feed');
  },
};
