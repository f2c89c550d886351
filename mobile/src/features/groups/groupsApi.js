import { t } from 'i18next';
import { useList, useRead } from '../../api';

const topics = ['cup'];

export const useCup = year => useRead('/cup', { params: { year }, topics, keepPrevious: true });
export const useGroup = (groupId, year) =>
  useRead(`/groups/${groupId}`, { params: { year }, topics, keepPrevious: true });
export const useAllGroups = () => useRead('/groups', { params: { includeArchived: true }, topics });
export const useGroupTeams = groupId => useList(`/groups/${groupId}/teams`, { topics: ['cup', 'leagues'] });
export const usePointLines = teamId => useRead(`/teams/${teamId}/cup-points`, { topics });
export const useAdjustments = year => useList('/cup/adjustments', { params: { year }, topics });
export const useAffiliations = status => useList('/affiliations', { params: { status }, topics: ['cup', 'leagues'] });

export const getGroupRecord = groupId => `group:${groupId}`;
export const getAffiliationRecord = teamId => `affiliation:${teamId}`;
export const getAdjustmentRecord = adjustmentId => `cupAdjustment:${adjustmentId}`;
export const getPointsTableRecord = year => `cupTable:${year}`;

/** Updates `group`, or creates one when `group` is undefined. */
export const saveGroup = (group, data) => ({
  ...(group
    ? { method: 'PATCH', url: `/groups/${group.id}`, record: getGroupRecord(group.id) }
    : { method: 'POST', url: '/groups', record: `newGroup:${data.name}` }),
  data,
  label: t('groups.writes.save', { name: data.name }),
});

export const deleteGroup = group => ({
  method: 'DELETE',
  url: `/groups/${group.id}`,
  record: getGroupRecord(group.id),
  label: t('groups.writes.delete', { name: group.name }),
});

export const setAffiliation = (team, data) => ({
  method: 'PUT',
  url: `/teams/${team.id}/affiliation`,
  data,
  record: getAffiliationRecord(team.id),
  label: t(`groups.writes.${data.status}`, { name: team.name }),
});

export const setPointsTable = data => ({
  method: 'PUT',
  url: '/cup/table',
  data,
  record: getPointsTableRecord(data.year),
  label: t('groups.editTable'),
});

export const createAdjustment = data => ({
  method: 'POST',
  url: '/cup/adjustments',
  data,
  record: `newCupAdjustment:${data.groupId}`,
  label: t('groups.writes.adjust', { reason: data.reason }),
});

export const deleteAdjustment = adjustment => ({
  method: 'DELETE',
  url: `/cup/adjustments/${adjustment.id}`,
  record: getAdjustmentRecord(adjustment.id),
  label: t('groups.removeAdjustment', { reason: adjustment.reason }),
});
