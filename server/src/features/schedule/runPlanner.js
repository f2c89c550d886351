const PLANNER_WORKER = new URL('./plannerWorker.js', import.meta.url).href;

/** Calls the export `name` of `plannerWorker.js` on a worker thread. */
export const runPlanner = (parts, name, input, signal) =>
  parts.workers.run(input, { filename: PLANNER_WORKER, name, signal });
