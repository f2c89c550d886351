import { useList, useRead } from '../../api';

export const useGame = id => useRead(`/games/${id}`, { topics: [`game:${id}`] });

function topicOf({ teamId, divisionId, leagueId }) {
  if (teamId) return `team:${teamId}`;
  if (divisionId) return `division:${divisionId}`;
  return leagueId ? `league:${leagueId}` : 'games';
}

/** Filters: `divisionId`, `leagueId`, `teamId`, `mine`, `status` (a comma list), `date`, `from`, `to`, `order` and `limit`. */
export const useGames = filters =>
  useList(filters ? '/games' : null, { params: filters, topics: [topicOf(filters ?? {})] });
