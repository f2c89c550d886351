import { MIN_SEARCH_LENGTH } from '@pinnie/rules/recruiting';
import { useList, useMe, useRead } from '../../api';
import { useSendTeamWrite } from '../teams/teamsApi';

export const useMyInvitations = () => useList('/me/invitations', { topics: ['myTeams'] });

export const usePendingPlayers = teamId => useRead(`/teams/${teamId}/pending-players`, { topics: [`team:${teamId}`] });

export const usePastTeams = teamId => useList(`/teams/${teamId}/past-teams`);

export const useCandidates = (teamId, q) =>
  useList(q.length >= MIN_SEARCH_LENGTH ? `/teams/${teamId}/candidates` : null, {
    params: { q },
    topics: [`team:${teamId}`],
    keepPrevious: true,
  });

export const useRecruitingSummary = leagueId =>
  useRead(`/leagues/${leagueId}/recruiting`, { topics: [`league:${leagueId}`] });

export const useRecruitingTeams = leagueId =>
  useList(`/leagues/${leagueId}/recruiting-teams`, { topics: [`league:${leagueId}`] });

export const useFreeAgents = (leagueId, night) =>
  useList(`/leagues/${leagueId}/free-agents`, {
    params: { night },
    topics: [`league:${leagueId}`],
    keepPrevious: true,
  });

/** The invitation and join-request writes on `team`, with their messages under `recruiting.writes`. */
export function useRecruitingActions(team) {
  const me = useMe();
  const sendWrite = useSendTeamWrite(team, 'recruiting.writes');
  const self = { userId: me.id, displayName: me.displayName };
  return {
    invitePlayer: player => sendWrite('invite', 'POST', '/invitations', { player, data: { userId: player.userId } }),
    invitePastRoster: sourceTeamId =>
      sendWrite('inviteRoster', 'POST', '/invitations/past-roster', { data: { sourceTeamId } }),
    cancelInvitation: player => sendWrite('cancelInvitation', 'DELETE', `/invitations/${player.userId}`, { player }),
    acceptInvitation: () => sendWrite('acceptInvitation', 'POST', '/invitations/accept', { player: self }),
    declineInvitation: () => sendWrite('declineInvitation', 'DELETE', `/invitations/${me.id}`, { player: self }),
    requestToJoin: () => sendWrite('request', 'POST', '/join-requests', { player: self }),
    cancelRequest: () => sendWrite('cancelRequest', 'DELETE', `/join-requests/${me.id}`, { player: self }),
    acceptRequest: player => sendWrite('acceptRequest', 'POST', `/join-requests/${player.userId}/accept`, { player }),
    declineRequest: player => sendWrite('declineRequest', 'DELETE', `/join-requests/${player.userId}`, { player }),
  };
}
