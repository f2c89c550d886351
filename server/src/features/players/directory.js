import { sql } from 'kysely';
import { csvFile } from '../../platform/csv.js';
import { tooLarge } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { playerColumns } from '../accounts/replies.js';
import { matchActiveSuspensions } from './queries.js';
import { matchPlayerSearch } from './search.js';

const MAX_EXPORT_ROWS = 100_000;
const EXPORT_COLUMNS = [
  'displayName',
  'email',
  'games',
  'wins',
  'points',
  'sportsmanship',
  'needsWaiver',
  'isSuspended',
];

// Each expression matches an index of its table.
const ALL_SPORTS_STATS = {
  games: sql`s.total_games`,
  wins: sql`s.total_wins`,
  points: sql`s.total_points`,
  sportsmanship: sql`s.total_sportsmanship`,
};
const ONE_SPORT_STATS = {
  games: sql`s.games`,
  wins: sql`s.wins`,
  points: sql`s.points`,
  sportsmanship: sql`coalesce(s.sportsmanship_avg, 0)`,
};

const getStatExpressions = sport => (sport ? ONE_SPORT_STATS : ALL_SPORTS_STATS);

/** Returns a condition on `users as u` for each of `PLAYER_FILTERS`. */
function createFilterConditions(ctx) {
  const isCurrentTeam = sql`t.withdrawn_at is null
    and t.league_id = any(array(select id from leagues where school_id = ${ctx.schoolId} and status <> 'complete'))`;
  const onTeam = sql`exists (
    select from memberships m join teams t on t.id = m.team_id
    where m.user_id = u.id and m.status = 'active' and ${isCurrentTeam}
  )`;
  const requiredWaivers = sql`select from waivers w where w.school_id = ${ctx.schoolId} and w.is_required`;
  return {
    onTeam,
    noTeam: sql`not ${onTeam}`,
    captain: sql`exists (select from teams t where t.captain_id = u.id and ${isCurrentTeam})`,
    // The first condition is evaluated once, and avoids scanning every user at a school with no required waiver.
    noWaiver: sql`(exists (${requiredWaivers}) and exists (
      ${requiredWaivers} and not exists (select from waiver_acceptances where waiver_id = w.id and user_id = u.id)
    ))`,
    suspended: sql`u.id = any(array(select user_id from suspensions where user_id is not null and ${matchActiveSuspensions(ctx)}))`,
    ejected: sql`u.id = any(array(select user_id from ejections where school_id = ${ctx.schoolId} and decided_at is null))`,
  };
}

/** The school's users as `u`, with their stats in `sport` or, without one, in all sports. */
export function selectPlayers(ctx, { q, filter, sport } = {}) {
  const stats = getStatExpressions(sport);
  const conditions = createFilterConditions(ctx);
  return ctx.db
    .selectFrom('users as u')
    .innerJoin(sport ? 'lifetimeStats as s' : 'enrollments as s', 's.userId', 'u.id')
    .select([...playerColumns('u'), 'u.email', 'u.role', 'u.createdAt'])
    .select([stats.games.as('games'), stats.wins.as('wins'), stats.points.as('points')])
    .select([
      sql`round(nullif(${stats.sportsmanship}, 0)::numeric, 2)`.as('sportsmanship'),
      sql`u.email_proved_at is not null`.as('emailProved'),
      conditions.noWaiver.as('needsWaiver'),
      conditions.suspended.as('isSuspended'),
      conditions.ejected.as('hasPendingEjection'),
    ])
    .where('u.schoolId', '=', ctx.schoolId)
    .where('s.schoolId', '=', ctx.schoolId)
    .$if(Boolean(sport), query => query.where('s.sport', '=', sport))
    .$if(Boolean(q), query => query.where(matchPlayerSearch(q)))
    .$if(Boolean(filter), query => query.where(conditions[filter]));
}

const getSortKeys = ({ sort, sport }) =>
  sort === 'name' ? ['u.searchName', 'u.id'] : [getStatExpressions(sport)[sort], 's.userId'];

export const listPlayers = (ctx, query) =>
  page(selectPlayers(ctx, query), query, { by: getSortKeys(query), direction: query.order });

export async function exportPlayers(ctx, query) {
  const [primaryKey, tiebreakKey] = getSortKeys(query);
  const players = await selectPlayers(ctx, query)
    .orderBy(primaryKey, query.order)
    .orderBy(tiebreakKey, query.order)
    .limit(MAX_EXPORT_ROWS + 1)
    .execute();
  if (players.length > MAX_EXPORT_ROWS) throw tooLarge('players.exportTooLarge', { max: MAX_EXPORT_ROWS });

  const booleanLabels = { true: ctx.t('players.yes'), false: ctx.t('players.no') };
  const formatCell = value => (typeof value === 'boolean' ? booleanLabels[value] : value);
  const header = EXPORT_COLUMNS.map(column => ctx.t(`players.columns.${column}`));
  const rows = players.map(player => EXPORT_COLUMNS.map(column => formatCell(player[column])));
  return csvFile('players', header, rows);
}
