export { PINNIE_COLORS } from './colors.js';
export {
  INVITE_ALPHABET,
  INVITE_LENGTH,
  TEAM_NAME_MAX,
  joinSchema,
  leaveTeamSchema,
  newTeamSchema,
  playerIdSchema,
  teamChangeSchema,
} from './schemas.js';
export { joinRefusal } from './joining.js';
