import { syncPolls } from './polls.js';

export default {
  async gamesSettled(ctx, { games, quiet }) {
    await syncPolls(ctx, games, { quiet });
  },
};
