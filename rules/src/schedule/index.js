export {
  createBoard,
  findPlacementProblem,
  findReservation,
  listDraftProblems,
  listLeftOutTeams,
  listOverlappingGames,
} from './board.js';
export { applyDraftEdit, findDropProblem, findEditProblem, listDropChanges } from './draftEdits.js';
export { measureFairness } from './fairness.js';
export { planDraft, planMakeUps } from './planDraft.js';
export { MAX_EXTRA_WEEKS, findRemedies } from './remedies.js';
export { DEFAULT_PLAYING_TIMES, DRAFT_LIMITS, draftEditSchema, draftSettingsSchema, publishSchema } from './schemas.js';
export { buildSlots, countRequiredGames, estimateSlotCount } from './slots.js';
