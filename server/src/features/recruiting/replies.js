import { bool, number, text } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';

export const freeAgentReply = { ...playerReply, nights: [number], experience: text, isInvited: bool };

export const candidateReply = { ...playerReply, email: text, hasTeam: bool, isInvited: bool };

export const recruitingSummaryReply = {
  league: { id: text, name: text, season: text, minRoster: number, maxRoster: number, isGroupLeague: bool },
  isRosterOpen: bool,
  freeAgentCount: number,
  recruitingTeamCount: number,
  myTeam: { id: text, name: text, isCaptain: bool },
  myListing: freeAgentReply,
};

export const formationReply = {
  teams: [{ name: text, color: text, divisionId: text, nights: [number], players: [freeAgentReply] }],
  unassigned: [freeAgentReply],
  openDivisions: [{ id: text, name: text, nights: [number] }],
};
