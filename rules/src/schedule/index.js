export { createBoard, findPlacementProblem, listDraftProblems } from './board.js';
export { applyDraftEdit, findEditProblem } from './draftEdits.js';
export { measureFairness } from './fairness.js';
export { getLocalInterval, hasOverlap } from './localTime.js';
export { planDraft, planMakeUps } from './planDraft.js';
export { MAX_EXTRA_WEEKS, findRemedies } from './remedies.js';
export { DEFAULT_PLAYING_TIMES, DRAFT_LIMITS, draftEditSchema, draftSettingsSchema, publishSchema } from './schemas.js';
export { buildSlots, countRequiredGames, estimateSlotCount } from './slots.js';
