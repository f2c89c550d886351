import { choice, day, id, line, paragraph, record } from '../validation/index.js';

export const DISCIPLINE_REASON_MAX = 300;
export const PLAYER_FILTERS = ['onTeam', 'noTeam', 'captain', 'noWaiver', 'suspended', 'ejected'];
export const PLAYER_SORTS = ['name', 'games', 'wins', 'points', 'sportsmanship'];

const reason = () => paragraph(DISCIPLINE_REASON_MAX).required();

export const playerQuerySchema = record({
  q: line(254),
  filter: choice(PLAYER_FILTERS),
  sport: line(80),
  sort: choice(PLAYER_SORTS).default('name'),
  order: choice(['asc', 'desc']).default('asc'),
});

export const ejectionSchema = record({ gameId: id().nullable().default(null), reason: reason() });

/** `lastDate` is the last suspended day. With null, the suspension runs until the player is reinstated. */
export const suspensionSchema = record({ lastDate: day().nullable().default(null), reason: reason() });
