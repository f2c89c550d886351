import { t } from 'i18next';
import { useList, useRead } from '../../api';

/** `params` are the fields of `playerQuerySchema` and `limit`. With null, nothing is read. */
export const usePlayers = params =>
  useList(params ? '/players' : null, {
    params: params ?? undefined,
    topics: ['staff:players', 'results'],
    keepPrevious: true,
  });

export const usePlayerRecord = userId =>
  useRead(`/players/${userId}`, { topics: ['staff:players', 'clearance', `player:${userId}`] });

export const usePlayerGames = userId =>
  useList(`/players/${userId}/games`, { params: { limit: 20 }, topics: [`player:${userId}`] });

export const useOwnDiscipline = () => useRead('/me/discipline', { topics: ['myDiscipline'] });

export const getDisciplineRecord = userId => `discipline:${userId}`;

const createDisciplineWrite = (player, action, request) => ({
  ...request,
  record: getDisciplineRecord(player.userId),
  label: t(`players.${action}.title`, { name: player.displayName }),
});

export const createEjectionWrite = (player, data) =>
  createDisciplineWrite(player, 'ejection', { method: 'POST', url: `/players/${player.userId}/ejections`, data });

export const createDismissalWrite = (player, ejectionId) =>
  createDisciplineWrite(player, 'dismissal', { method: 'POST', url: `/ejections/${ejectionId}/dismiss` });

export const createSuspensionWrite = (player, data) =>
  createDisciplineWrite(player, 'suspension', { method: 'PUT', url: `/players/${player.userId}/suspension`, data });

export const createReinstatementWrite = player =>
  createDisciplineWrite(player, 'reinstatement', { method: 'DELETE', url: `/players/${player.userId}/suspension` });
