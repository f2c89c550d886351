import { t } from 'i18next';
import { useList, useMe, useRead } from '../../api';

const STAFF_OPTIONS = { topics: ['staff:achievements'] };
export const SEEN_AWARDS_RECORD = 'seenAwards';

/** The path that opens the achievement with this `code` on the user's own card. */
export const getAchievementPath = code => `/me?tab=achievements&achievement=${encodeURIComponent(code)}`;

export const usePlayerAwards = userId =>
  useRead(`/cards/${userId}/awards`, { topics: [`player:${userId}`, 'achievements'] });

export const useNearestAchievement = () =>
  useRead('/me/awards/nearest', { topics: [`player:${useMe().id}`, 'achievements'] });

// Not cached on the device, since another device may have dismissed them.
export const useUnseenAwards = () =>
  useRead('/me/awards/unseen', { topics: [`player:${useMe().id}`, 'unseenAwards'], save: false });

/** `params` may have `year`, `sport`, `teamId` and `groupId`. */
export const useTrophies = params => useList('/trophies', { params, topics: ['trophies'], keepPrevious: true });
export const useTrophyFilters = () => useRead('/trophies/filters', { topics: ['trophies'] });
export const useLeagueTrophies = leagueId => useRead(`/trophies/${leagueId}`, { topics: [`league:${leagueId}`] });

export const useAchievements = () => useRead('/achievements', STAFF_OPTIONS);
export const useManualAwards = () => useList('/awards/manual', STAFF_OPTIONS);

export const markAwardsSeen = awardIds => ({
  method: 'POST',
  url: '/me/awards/seen',
  data: { awardIds },
  record: SEEN_AWARDS_RECORD,
  label: t('awards.writes.seen'),
});

/** Updates the custom achievement with this `code`, or creates one when `code` is undefined. */
export const saveAchievement = (code, data) => ({
  method: code ? 'PUT' : 'POST',
  url: code ? `/achievements/${code}` : '/achievements',
  data,
  record: `achievement:${code ?? 'new'}`,
  label: t('awards.writes.save', { title: data.title }),
});

export const deleteAchievement = ({ code, title }) => ({
  method: 'DELETE',
  url: `/achievements/${code}`,
  record: `achievement:${code}`,
  label: t('awards.writes.delete', { title }),
});

export const grantAward = (data, title) => ({
  method: 'POST',
  url: '/awards/manual',
  data,
  record: `achievement:${data.code}`,
  label: t('awards.writes.grant', { title }),
});

export const revokeAward = ({ id, code, title }) => ({
  method: 'DELETE',
  url: `/awards/manual/${id}`,
  record: `achievement:${code}`,
  label: t('awards.writes.revoke', { title }),
});
