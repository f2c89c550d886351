import { recordRankingChanges } from '../leaderboards/rankings.js';
import { gradePicks } from './gradePicks.js';
import { queuePickersChanged } from './savePick.js';

export default {
  async gamesSettled(ctx, { games, quiet }) {
    const userIds = await gradePicks(ctx, games);
    if (!userIds.length) return;
    await recordRankingChanges(ctx, userIds);
    await queuePickersChanged(ctx, userIds, quiet);
  },
};
