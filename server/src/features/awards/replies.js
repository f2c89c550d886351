import { bool, number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { gameReply } from '../games/replies.js';

const badgeReply = { code: text, title: text, description: text, icon: text, tier: text };
const leagueFields = { leagueId: text, leagueName: text, sport: text, season: text };

export const achievementReply = {
  ...badgeReply,
  category: text,
  requirement: text,
  measure: text,
  threshold: number,
  sport: text,
  stat: text,
  isSecret: bool,
  holderCount: number,
  holderShare: number,
};

export const playerAchievementReply = {
  ...achievementReply,
  progress: number,
  earnedAt: time,
  gameId: text,
  isManual: bool,
  note: text,
};

export const awardReply = {
  id: text,
  kind: text,
  ...badgeReply,
  ...leagueFields,
  teamId: text,
  teamName: text,
  gameId: text,
  value: number,
  note: text,
  earnedAt: time,
};

export const playerAwardsReply = {
  trophies: [awardReply],
  honors: [awardReply],
  achievements: [playerAchievementReply],
};

export const manualAwardReply = { id: text, ...badgeReply, ...playerReply, note: text, earnedAt: time };

const teamFields = { teamId: text, teamName: text, teamColor: text };

export const trophyReply = {
  ...leagueFields,
  ...teamFields,
  gameId: text,
  divisionName: text,
  groupName: text,
  wins: number,
  losses: number,
  ties: number,
  year: number,
  earnedAt: time,
};

export const leagueTrophiesReply = {
  league: { id: text, name: text, sport: text, season: text },
  champions: [{ ...trophyReply, roster: [{ id: text, wasCaptain: bool, ...playerReply }], games: [gameReply] }],
  honors: [{ id: text, ...badgeReply, ...teamFields, value: number, player: playerReply }],
};
