import { choice, flag, id, line, phrase, record } from '../validation/index.js';
import { PINNIE_COLORS } from './colors.js';

// No 0, O, 1, I or L, which are misread for each other.
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_LENGTH = 6;
export const TEAM_NAME_MAX = 40;

export const newTeamSchema = record({
  divisionId: id().required(),
  name: line(TEAM_NAME_MAX).required(),
  color: choice(PINNIE_COLORS),
  groupId: id().nullable(),
});

export const teamChangeSchema = record({
  name: line(TEAM_NAME_MAX).min(1, phrase('validation.required')),
  color: choice(PINNIE_COLORS),
  isRecruiting: flag(),
});

export const joinSchema = record({ inviteCode: line(INVITE_LENGTH).uppercase().required().length(INVITE_LENGTH) });

export const playerIdSchema = record({ userId: id().required() });

export const leaveTeamSchema = record({ newCaptainId: id() });
