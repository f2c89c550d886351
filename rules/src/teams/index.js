export { PINNIE_COLORS } from './colors.js';
export { INVITE_ALPHABET, INVITE_LENGTH, joinSchema, newTeamSchema } from './schemas.js';
export { joinRefusal } from './joining.js';
