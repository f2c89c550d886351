import { WEIGHTS } from '../objective.js';

// A phase is one annealing run. `chainRate` and `sameWeekRate` are shares of its moves; the rest are swaps across weeks.

export const SOLO_PHASE = {
  weights: { ...WEIGHTS },
  startTemperature: 2,
  endTemperature: 0.25,
  chainRate: 0.35,
  sameWeekRate: 0.25,
};

/** Each gets `share` of the work. With `usesSoloCosts`, it concentrates on divisions that cost more than alone. */
export const CAMPUS_PHASES = [
  // Settles the dates. Late shares would reject most chain moves, so they are ignored here.
  {
    share: 0.35,
    usesSoloCosts: true,
    weights: { ...WEIGHTS, lateShare: 0 },
    startTemperature: 2.5,
    endTemperature: 0.5,
    chainRate: 0.5,
    sameWeekRate: 0.02,
  },
  // Settles the times of day.
  {
    share: 0.57,
    usesSoloCosts: true,
    weights: { ...WEIGHTS },
    startTemperature: 0.9,
    endTemperature: 0.3,
    chainRate: 0.2,
    sameWeekRate: 0.25,
  },
  // A solo cost is only an estimate of a division's optimum, so the last phase tries every fault.
  {
    share: 0.08,
    usesSoloCosts: false,
    weights: { ...WEIGHTS },
    startTemperature: 0.3,
    endTemperature: 0.2,
    chainRate: 0.2,
    sameWeekRate: 0.25,
  },
];
