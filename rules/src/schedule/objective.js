/** The cost of one occurrence of each soft fault. `earlyRematch` arises only when a pair meets more than once. */
export const WEIGHTS = {
  linkedOverlap: 10,
  sameDay: 8,
  consecutiveDays: 3,
  weekSpread: 2,
  lateShare: 2,
  earlyRematch: 1,
};

/** A game is late when it starts at or after this local minute of the day. */
export const LATE_START_MINUTE = 22 * 60;

/** Returns the distance from `count` to `share`, where `share` may be rounded either way. */
export const getShareDeviation = (count, share) => Math.max(0, Math.floor(share) - count, count - Math.ceil(share));
