export { getMinutes, hasStarted, listWeeklyStarts, shiftStart } from './schedule.js';
export { MAX_WEEKS, bookingSchema, cancelClassSchema, classChangeSchema, newClassSchema } from './schemas.js';
