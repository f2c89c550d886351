import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import { anyOf } from '../../platform/database.js';
import { page } from '../../platform/paging.js';
import { describeAwards } from '../awards/describeAwards.js';
import { selectGames } from '../games/queries.js';

const PAGE_SIZE = 20;
const HOLDER_LIMIT = 6;

const publicHolders = sql`
  select u.id as "userId", u.display_name as "displayName", u.jersey_number as "jerseyNumber",
    u.jersey_color as "jerseyColor"
  from feed_unlocks f join awards a on a.id = f.award_id join users u on u.id = a.user_id
  where f.event_id = e.id and u.school_id = e.school_id and not u.card_private
  order by f.award_id`;

/** The school's events as `e`, except unlocks with no public holder and games of a draft league. */
export const selectVisibleEvents = ctx =>
  ctx.db
    .selectFrom('feedEvents as e')
    .select('e.id')
    .where('e.schoolId', '=', ctx.schoolId)
    .where(
      sql`case when e.kind = 'unlock' then (select true from (${publicHolders} limit 1) holder)
        else (select l.status <> 'draft' from games g join leagues l on l.id = g.league_id where g.id = e.game_id) end`,
    );

async function attachDetails(ctx, events) {
  const [unlockEvents, gameEvents] = partition(events, { kind: 'unlock' });
  const games = await selectGames(ctx)
    .where('g.id', '=', anyOf(gameEvents.map(event => event.gameId)))
    .execute();
  const achievements = await describeAwards(
    ctx,
    unlockEvents.map(event => ({ kind: 'achievement', code: event.achievementCode })),
  );
  const gamesById = keyBy(games, 'id');
  const achievementsByCode = keyBy(achievements, 'code');
  return events.map(event => {
    const achievement = achievementsByCode[event.achievementCode];
    return {
      ...event,
      game: gamesById[event.gameId],
      achievement: achievement?.isSecret ? { ...achievement, description: null } : achievement,
      holders: event.holders?.slice(0, HOLDER_LIMIT),
      hasMoreHolders: event.holders?.length > HOLDER_LIMIT,
    };
  });
}

export async function listFeed(ctx, { kind, ...paging }) {
  const events = selectVisibleEvents(ctx)
    .select(['e.kind', 'e.occurredAt', 'e.gameId', 'e.winStreak', 'e.achievementCode'])
    .select([
      sql`(select json_agg(holder) from (${publicHolders} limit ${sql.lit(HOLDER_LIMIT + 1)}) holder)`.as('holders'),
      sql`(select count(*) from feed_cheers where event_id = e.id)`.as('cheerCount'),
      sql`(select count(*) > 0 from feed_cheers where event_id = e.id and user_id = ${ctx.user.id})`.as('isCheered'),
    ])
    .$if(kind === 'result', query => query.where('e.gameId', 'is not', null))
    .$if(Boolean(kind) && kind !== 'result', query => query.where('e.kind', '=', kind));
  const order = { by: ['e.occurredAt', 'e.id'], direction: 'desc' };
  const { items, next } = await page(events, { limit: PAGE_SIZE, ...paging }, order);
  return { items: await attachDetails(ctx, items), next };
}
