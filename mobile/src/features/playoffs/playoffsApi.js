import { useRead } from '../../api';

export const useBrackets = leagueId => useRead(`/leagues/${leagueId}/brackets`, { topics: [`league:${leagueId}`] });

export const useSeedingData = leagueId => useRead(`/leagues/${leagueId}/seeding`, { topics: [`league:${leagueId}`] });
