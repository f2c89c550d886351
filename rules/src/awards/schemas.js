import { choice, flag, id, line, listOf, record, whole } from '../validation/index.js';
import { TIERS } from './catalog.js';
import { MEASURES, acceptsSport } from './measures.js';

export const MAX_CUSTOM_ACHIEVEMENTS = 100;
export const MAX_UNSEEN_AWARDS = 200;

export const ACHIEVEMENT_ICONS = [
  'star',
  'medal',
  'crown',
  'fire',
  'flash',
  'heart',
  'whistle',
  'school',
  'paw',
  'snowflake',
  'run',
  'handshake',
];

const needsStat = measure => Boolean(MEASURES[measure]?.needsStat);

/** A field that is required when the measure needs a stat, and is cast to null unless `appliesTo(measure)`. */
const createScopeField = appliesTo =>
  line(60)
    .nullable()
    .default(null)
    .when('measure', ([measure], field) => {
      if (needsStat(measure)) return field.required();
      return appliesTo(measure) ? field.transform(value => value || null) : field.transform(() => null);
    });

export const achievementCriteriaSchema = record({
  measure: choice(Object.keys(MEASURES)).required(),
  threshold: whole(1, 100_000)
    .required()
    .when('measure', { is: 'manual', then: field => field.transform(() => 1).default(1) }),
  sport: createScopeField(acceptsSport),
  stat: createScopeField(needsStat),
});

export const achievementSchema = achievementCriteriaSchema.shape({
  title: line(40).required(),
  description: line(140).default(''),
  icon: choice(ACHIEVEMENT_ICONS).required(),
  tier: choice(TIERS).required(),
  isSecret: flag().default(false),
});

export const manualAwardSchema = record({
  userId: id().required(),
  code: line(40).required(),
  note: line(200).required(),
});

export const seenAwardsSchema = record({ awardIds: listOf(id(), MAX_UNSEEN_AWARDS).required() });
