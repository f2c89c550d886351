import { useList, useRead } from '../../api';

/** Reads nothing until `params` is given. It may have `season`, `sport`, `leagueId`, `metric`, `stat` and `limit`. */
export const useLeaderboard = params => useList(params ? '/leaderboards' : null, { params, topics: ['results'] });

export const useLeaderboardFilters = season =>
  useRead('/leaderboards/filters', { params: { season }, topics: ['results', 'leagues'], keepPrevious: true });
