export { BUILT_IN_ACHIEVEMENTS, CATEGORIES, TIERS } from './catalog.js';
export { describeRequirement } from './describe.js';
export { computeAwards, evaluateAchievement, findNearestAchievement } from './engine.js';
export { HONORS, computeHonors } from './honors.js';
export { hasPlayed } from './lines.js';
export { MEASURES, acceptsSport } from './measures.js';
export {
  ACHIEVEMENT_ICONS,
  MAX_CUSTOM_ACHIEVEMENTS,
  MAX_UNSEEN_AWARDS,
  achievementCriteriaSchema,
  achievementSchema,
  manualAwardSchema,
  seenAwardsSchema,
} from './schemas.js';
