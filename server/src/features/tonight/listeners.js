import { countFailedNotices, countMissingScores, countUndecidedEjections } from './queries.js';

export default {
  consoleCounts: async ctx => ({
    scores: (await countMissingScores(ctx)).count,
    notices: await countFailedNotices(ctx),
    players: await countUndecidedEjections(ctx),
  }),
};
