import { findRemedies, planDraft, planMakeUps } from '@pinnie/rules/schedule';

/** `progress` is a Float64Array over shared memory, which the main thread polls. */
export function runDraftPlanner({ context, settings, pinnedGames, seed, now, progress }) {
  const onProgress = share => (progress[0] = share);
  const games = planDraft(context, settings, pinnedGames, { seed, now, effort: settings.effort, onProgress });
  return { games, remedies: findRemedies(context, settings, games, { seed, now }) };
}

export const runMakeUpPlanner = ({ context, settings, games, now }) =>
  planMakeUps(context, settings, games, { now, effort: 'quick' });
