import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { venueKey } from '../../games/venue.js';
import { MINUTES_PER_DAY } from '../../venues/availability.js';
import { getLocalInterval } from '../localTime.js';
import { LATE_START_MINUTE } from '../objective.js';

const MASK_BITS = 30;

/** Maps numbers to small indexes that keep every gap up to `maxGap`, with `maxGap` spare indexes at both ends. */
function compressNumbers(numbers, maxGap) {
  const indexByNumber = new Map();
  let [index, previous] = [0, -Infinity];
  for (const number of sortBy(uniq(numbers))) {
    index += Math.min(maxGap, number - previous);
    indexByNumber.set(number, index);
    previous = number;
  }
  return { indexes: Int32Array.from(numbers, number => indexByNumber.get(number)), count: index + maxGap + 1 };
}

/** For each slot, lists the other slots of its venue that it overlaps. */
function findVenueConflicts(slots, intervals) {
  const conflicts = slots.map(() => []);
  const keys = slots.map(slot => venueKey(slot.venue));
  const announcedSlots = range(slots.length).filter(slot => keys[slot] !== null);
  for (const venueSlots of Object.values(groupBy(announcedSlots, slot => keys[slot]))) {
    const ordered = sortBy(venueSlots, slot => intervals[slot].start);
    ordered.forEach((slot, index) => {
      for (
        let next = index + 1;
        next < ordered.length && intervals[ordered[next]].start < intervals[slot].end;
        next++
      ) {
        conflicts[slot].push(ordered[next]);
        conflicts[ordered[next]].push(slot);
      }
    });
  }
  return conflicts;
}

/**
 * Splits the hours in use into buckets, and gives each slot one bit for each bucket that it touches. Two slots of one
 * day cannot overlap unless their masks intersect.
 */
function buildTimeMasks(intervals, latestEndMinute) {
  const earliestStartMinute = intervals.reduce(
    (earliest, { startMinute }) => Math.min(earliest, startMinute),
    Infinity,
  );
  const getBucket = minute =>
    Math.floor((MASK_BITS * (minute - earliestStartMinute)) / (latestEndMinute - earliestStartMinute));
  return Int32Array.from(
    intervals,
    ({ startMinute, endMinute }) => 2 ** (getBucket(endMinute - 1) + 1) - 2 ** getBucket(startMinute),
  );
}

/** Local times misjudge an overlap if a slot crosses midnight, or if the clocks change between two slots of one day. */
const hasUniformDays = intervals =>
  Object.values(groupBy(intervals, 'dayNumber')).every(([first, ...others]) =>
    [first, ...others].every(
      ({ start, startMinute, endMinute }) =>
        endMinute <= MINUTES_PER_DAY && start - startMinute === first.start - first.startMinute,
    ),
  );

/** Converts an instance's slots to arrays that are indexed by slot. */
export function indexSlots(slots, timezone) {
  const intervals = slots.map(slot => getLocalInterval(slot.startsAt, slot.minutes, timezone));
  const latestEndMinute = intervals.reduce((latest, interval) => Math.max(latest, interval.endMinute), 1);
  // The number of midnights that the longest slot crosses.
  const overnightSpan = Math.ceil(latestEndMinute / MINUTES_PER_DAY) - 1;
  const days = compressNumbers(
    intervals.map(interval => interval.dayNumber),
    overnightSpan + 2,
  );
  const weeks = compressNumbers(
    intervals.map(interval => interval.weekNumber),
    1,
  );
  return {
    slotCount: slots.length,
    dayCount: days.count,
    weekCount: weeks.count,
    overnightSpan,
    slotStart: Int32Array.from(intervals, interval => interval.start),
    slotEnd: Int32Array.from(intervals, interval => interval.end),
    canUseMasks: hasUniformDays(intervals),
    slotMask: buildTimeMasks(intervals, latestEndMinute),
    slotDay: days.indexes,
    slotWeek: weeks.indexes,
    slotIsLate: Uint8Array.from(intervals, interval => interval.startMinute >= LATE_START_MINUTE),
    slotConflicts: findVenueConflicts(slots, intervals),
  };
}
