import { flag, instant, record } from '../validation/index.js';

/** `startsAt` is the start time that the player saw, so that a queued answer is not applied to a rescheduled game. */
export const attendanceSchema = record({ isAttending: flag().required(), startsAt: instant() });
