import { choice, id, listOf, record } from '../validation/index.js';

export const STAFF_ROLES = ['scorekeeper', 'admin'];
const MAX_ASSIGNED_LEAGUES = 200;

export const appointmentSchema = record({
  role: choice(STAFF_ROLES).required(),
  leagueIds: listOf(id(), MAX_ASSIGNED_LEAGUES)
    .default([])
    .when('role', { is: 'scorekeeper', then: schema => schema.min(1) }),
});
