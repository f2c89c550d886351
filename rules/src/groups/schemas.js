import mapValues from 'lodash/mapValues.js';
import { PINNIE_COLORS } from '../teams/index.js';
import { choice, flag, id, line, phrase, record, whole } from '../validation/index.js';
import { DEFAULT_CUP_POINTS } from './cup.js';

export const GROUP_KINDS = ['greek', 'residence', 'other'];
export const MAX_GROUPS = 500;
export const MAX_NAME_LENGTH = 60;

export const cupYearSchema = whole(1899, 2099);

export const groupChangeSchema = record({
  name: line(MAX_NAME_LENGTH).min(1, phrase('validation.required')),
  kind: choice(GROUP_KINDS),
  color: choice(PINNIE_COLORS),
  isArchived: flag(),
});

export const newGroupSchema = record({
  name: line(MAX_NAME_LENGTH).required(),
  kind: choice(GROUP_KINDS).required(),
  color: choice(PINNIE_COLORS).default('yellow'),
});

export const affiliationSchema = record({ status: choice(['approved', 'declined']).required(), groupId: id() });

export const cupTableSchema = record({
  year: cupYearSchema.required(),
  points: record(mapValues(DEFAULT_CUP_POINTS, () => whole(-1000, 1000).required())).required(),
});

export const adjustmentSchema = record({
  groupId: id().required(),
  year: cupYearSchema.required(),
  points: whole(-10_000, 10_000).required().notOneOf([0], phrase('groups.zeroAdjustment')),
  reason: line(120).required(),
});
