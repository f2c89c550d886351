import { choice, id, line, record } from '../validation/index.js';
import { PINNIE_COLORS } from './colors.js';

// No 0, O, 1, I or L, which are misread for each other.
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_LENGTH = 6;

export const newTeamSchema = record({
  divisionId: id().required(),
  name: line(40).required(),
  color: choice(PINNIE_COLORS),
  groupId: id().nullable(),
});

export const joinSchema = record({ inviteCode: line(INVITE_LENGTH).uppercase().required().length(INVITE_LENGTH) });
