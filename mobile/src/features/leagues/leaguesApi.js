import { useList, useRead } from '../../api';

export const useLeague = id => useRead(id ? `/leagues/${id}` : null, { topics: [`league:${id}`] });

/** `params` may have `status` (a comma-separated list), `sport`, `season`, `program`, `q` and `limit`. */
export const useLeagues = params => useList('/leagues', { params, topics: ['leagues'], keepPrevious: true });

export const useFilterOptions = () => useRead('/leagues/filters', { topics: ['leagues'] });

export const useScheduleWeeks = divisionId =>
  useRead(`/divisions/${divisionId}/weeks`, { topics: [`division:${divisionId}`] });
