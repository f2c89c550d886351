import { refreshGameEvents } from './gameEvents.js';
import { recordUnlocks } from './unlockEvents.js';

export default {
  async gamesSettled(ctx, { games }) {
    await refreshGameEvents(ctx, games);
    ctx.changed('feed');
  },

  async awardsChanged(ctx, { granted }) {
    await recordUnlocks(ctx, granted);
    ctx.changed('feed');
  },
};
