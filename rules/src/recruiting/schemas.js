import { newTeamSchema } from '../teams/index.js';
import { choice, id, listOf, record, whole } from '../validation/index.js';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const EXPERIENCE_LEVELS = ['beginner', 'casual', 'competitive'];
export const MAX_FORMED_TEAMS = 20;
export const MIN_SEARCH_LENGTH = 3;

export const freeAgentSchema = record({
  nights: listOf(whole(0, 6), WEEKDAYS.length).min(1).required(),
  experience: choice(EXPERIENCE_LEVELS).default('casual'),
});

export const formationOptionsSchema = record({ teamSize: whole(1, 100).required() });

/** The first of each team's `userIds` becomes its captain. */
export const formedTeamsSchema = record({
  teams: listOf(newTeamSchema.shape({ userIds: listOf(id(), 100).min(1).required() }), MAX_FORMED_TEAMS)
    .min(1)
    .required(),
});
