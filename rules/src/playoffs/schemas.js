import { clockTime, day, flag, id, line, listOf, phrase, record, whole } from '../validation/index.js';
import { createEndTimeField } from '../venues/schemas.js';
import { MAX_BRACKET_TEAMS } from './bracket.js';

const createDistinctIdsField = max =>
  listOf(id(), max)
    .required()
    .test('distinct', phrase('validation.invalid'), ids => !ids || new Set(ids).size === ids.length);

export const placementSchema = record({
  firstDate: day().required(),
  nights: listOf(whole(0, 6), 7).default([]),
  fromTime: clockTime().required(),
  toTime: createEndTimeField().required(),
  venues: listOf(line(80), 20).min(1).required(),
  oneRoundPerDay: flag().default(false),
});

/** `teamIds` are the seeds, best first. `tiesSettled` confirms their order where only names separate teams. */
export const bracketSchema = placementSchema.shape({
  divisionIds: createDistinctIdsField(50).min(1),
  teamIds: createDistinctIdsField(MAX_BRACKET_TEAMS).min(2),
  tiesSettled: flag().default(false),
});
