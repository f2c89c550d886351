export { IMPORT_FIELDS } from './columns.js';
export { parseSchedule } from './parseSchedule.js';
export { reconcileGames } from './reconcileGames.js';
export {
  FILE_LIMITS,
  MAX_IMPORTED_GAMES,
  correctionSchema,
  scheduleImportSchema,
  uploadedFileSchema,
} from './schemas.js';
