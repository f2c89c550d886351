import { profileSchema } from '../accounts/index.js';
import { record } from '../validation/index.js';

export { XP_BY_SOURCE, getLevel } from './levels.js';
export { compareRecords, summarizeCard, summarizeCareer } from './summary.js';

export const jerseySchema = record({
  jerseyNumber: profileSchema.fields.jerseyNumber.required(),
  jerseyColor: profileSchema.fields.jerseyColor.required(),
});
