import { useTranslation } from 'react-i18next';
import { useIsAdmin, useList, useMe, useRead, useSend, useWaiting } from '../../api';

export const useMyTeams = () => useList('/me/teams', { topics: ['myTeams'] });

export const useLeagueTeams = leagueId => useList('/teams', { params: { leagueId }, topics: [`league:${leagueId}`] });

/** Reads a team and applies the edits that are still in the outbox. */
export function useTeam(id) {
  const read = useRead(`/teams/${id}`, { topics: [`team:${id}`] });
  const edits = useWaiting(`team:${id}`).filter(write => write.method === 'PATCH' && write.state !== 'refused');
  return { ...read, data: read.data && Object.assign({}, read.data, ...edits.map(write => write.data)) };
}

/** The signed-in user's relation to `team`. `canManage` mirrors the server's `lockManagedTeam`. */
export function useTeamRole(team) {
  const me = useMe();
  const isAdmin = useIsAdmin();
  const isCaptain = team.captainId === me.id;
  const isActive = !team.withdrawnAt && team.league.status !== 'complete';
  return {
    isAdmin,
    isCaptain,
    isActive,
    isMember: team.members.some(member => member.userId === me.id),
    canManage: isAdmin ? !team.withdrawnAt : isCaptain && isActive,
  };
}

export const getMemberRecord = (teamId, userId) => `member:${teamId}:${userId}`;

/**
 * Returns `sendWrite(key, method, path, { data, player })` for routes under `/teams/:id`. The write's outbox label and
 * success message are `${keyPrefix}.${key}.label` and `.done`.
 */
export function useSendTeamWrite(team, keyPrefix) {
  const { t } = useTranslation();
  const send = useSend();
  return (key, method, path, { data, player } = {}) => {
    const values = { team: team.name, name: player?.displayName };
    const record = player ? getMemberRecord(team.id, player.userId) : `team:${team.id}`;
    return send(
      { method, url: `/teams/${team.id}${path}`, data, record, label: t(`${keyPrefix}.${key}.label`, values) },
      { done: t(`${keyPrefix}.${key}.done`, values) },
    );
  };
}

export function useTeamActions(team) {
  const sendWrite = useSendTeamWrite(team, 'teams.writes');
  return {
    updateTeam: data => sendWrite('update', 'PATCH', '', { data }),
    resetInviteCode: () => sendWrite('resetCode', 'POST', '/invite-code'),
    confirmRoster: () => sendWrite('confirmRoster', 'POST', '/confirm-roster'),
    leaveTeam: newCaptainId => sendWrite('leave', 'POST', '/leave', { data: { newCaptainId } }),
    withdrawTeam: () => sendWrite('withdraw', 'POST', '/withdraw'),
    assignCaptain: player => sendWrite('captain', 'PUT', '/captain', { player, data: { userId: player.userId } }),
    addMember: player => sendWrite('add', 'POST', '/members', { player, data: { userId: player.userId } }),
    removeMember: player => sendWrite('remove', 'DELETE', `/members/${player.userId}`, { player }),
    moveMember: (player, teamId) =>
      sendWrite('move', 'POST', `/members/${player.userId}/move`, { player, data: { teamId } }),
  };
}
