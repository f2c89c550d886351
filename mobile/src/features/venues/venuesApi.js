import { useRead } from '../../api';

/** Reads `{ items: [{ id, name, hours, closedDates }] }`: every venue that staff set up or that a game names. */
export const useVenues = () => useRead('/venues', { topics: ['venues'] });

/** Reads `{ items, limit, canEdit }`, or nothing while `teamId` is null. */
export const useBlockedTimes = teamId =>
  useRead(teamId && `/teams/${teamId}/blocked-times`, { topics: [`team:${teamId}`] });
