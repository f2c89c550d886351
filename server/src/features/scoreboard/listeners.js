import { isFinished } from '@pinnie/rules/games';
import { queueResultAlerts } from './resultAlerts.js';

export default {
  async gamesSettled(ctx, { games, quiet }) {
    const gameIds = games.filter(isFinished).map(game => game.id);
    if (!quiet && gameIds.length) await queueResultAlerts(ctx, gameIds);
  },

  async leavingSchool(ctx, { userId }) {
    await ctx.db.deleteFrom('teamFollows').where('userId', '=', userId).where('schoolId', '=', ctx.schoolId).execute();
  },
};
