import { useRead } from '../../api';

export const useStandings = divisionId =>
  useRead(`/divisions/${divisionId}/standings`, { topics: [`division:${divisionId}`] });
