import pick from 'lodash/pick';
import { useList, useMe, useRead, useWaiting } from '../../api';

const getTopic = userId => `player:${userId}`;

/** A player's card. The user's own includes jersey changes that are still in the outbox. */
export function useCard(userId) {
  const read = useRead(`/cards/${userId}`, { topics: [getTopic(userId)] });
  const profileWrites = useWaiting('me').filter(write => write.state !== 'refused');
  const isOwn = userId === useMe().id;
  if (!isOwn || !read.data) return read;
  const jerseyChanges = profileWrites.map(write => pick(write.data, 'jerseyNumber', 'jerseyColor'));
  return { ...read, data: Object.assign({}, read.data, ...jerseyChanges) };
}

/** `params` has `sport`, and `season` unless the stats are for life. */
export const useSportStats = (userId, params, options) =>
  useRead(`/cards/${userId}/stats`, { params, topics: [getTopic(userId), `ranks:${params.sport}`], ...options });

export const useGameLog = (userId, params) =>
  useList(`/cards/${userId}/games`, { params, topics: [getTopic(userId)], keepPrevious: true });

export const useCardSearch = q => useRead('/cards', { params: { q }, keepPrevious: true });

export const useComparison = userId =>
  useRead(`/cards/${userId}/comparison`, { topics: [useMe().id, userId].map(getTopic) });

export const useActivity = () =>
  useList('/me/activity', { params: { limit: 30 }, topics: [getTopic(useMe().id), 'myTeams'] });

export const useRecap = season =>
  useRead('/me/recap', { params: { season }, topics: [getTopic(useMe().id)], keepPrevious: true });
