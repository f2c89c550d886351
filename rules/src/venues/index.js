export { MINUTES_PER_DAY, findBlockedTime, getMinuteRange, getOpenRanges, isVenueClosed } from './availability.js';
export {
  MAX_BLOCKED_TIMES,
  blockedTimeSchema,
  blockedTimesSchema,
  createEndTimeField,
  venueSchema,
} from './schemas.js';
