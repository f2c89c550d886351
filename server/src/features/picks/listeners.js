import { gradePicks } from './gradePicks.js';
import { queuePickersChanged } from './savePick.js';

export default {
  async gamesSettled(ctx, { games, quiet }) {
    const userIds = await gradePicks(ctx, games);
    if (userIds.length) await queuePickersChanged(ctx, userIds, quiet);
  },
};
