import { summarizeCard } from '@pinnie/rules/cards';
import { CompiledQuery, sql } from 'kysely';
import { notAllowed, notFound } from '../../platform/errors.js';
import { playerColumns } from '../accounts/replies.js';
import { matchPlayerName } from '../players/search.js';

const SEARCH_LIMIT = 20;
const SUGGESTION_GAME_COUNT = 3;
const EMPTY_SUMMARY = summarizeCard({ lines: [], counts: {} });

// Raw SQL, since building this query costs more than running it.
const CARD_QUERY = `
  select u.id as user_id, u.display_name, u.jersey_number, u.jersey_color, u.card_private, c.summary, totals.*
  from users u
  left join player_cards c on c.school_id = u.school_id and c.user_id = u.id
  cross join (
    select count(*) filter (where kind = 'trophy') as trophy_count,
      count(*) filter (where kind = 'achievement') as achievement_count
    from awards where user_id = $1 and school_id = $2
  ) totals
  where u.id = $1 and u.school_id = $2`;

/** The front of a card. Throws 404 for a user outside the school, and 403 for another student's private card. */
export async function loadCard(ctx, userId) {
  const { rows } = await ctx.db.executeQuery(CompiledQuery.raw(CARD_QUERY, [userId, ctx.schoolId]));
  if (!rows.length) throw notFound();
  const [{ summary, ...player }] = rows;
  const isOwn = userId === ctx.user.id;
  if (player.cardPrivate && !isOwn && !ctx.isAdmin) throw notAllowed('cards.private');

  // xpSources includes the number of classes taken, which only its owner may see.
  const { xpSources, ...figures } = summary ?? EMPTY_SUMMARY;
  return { ...player, ...figures, playerOfGameCount: xpSources.playerOfGame, xpSources: isOwn ? xpSources : null };
}

const selectRecentPlayerIds = ctx => sql`any(array(
  select user_id from game_players where result is not null and game_id = any(array(
    select game_id from game_players where user_id = ${ctx.user.id} and result is not null
    order by starts_at desc limit ${SUGGESTION_GAME_COUNT}
  ))
))`;

/** Other players whose name contains `q`; without `q`, those in the user's last games. Staff also get private cards. */
export async function searchCards(ctx, { q }) {
  const items = await ctx.db
    .selectFrom('users as u')
    .select(playerColumns('u'))
    .$if(ctx.isAdmin, query => query.select('u.email'))
    .$if(!ctx.isAdmin, query => query.where('u.cardPrivate', '=', false))
    .where('u.schoolId', '=', ctx.schoolId)
    .where('u.id', '!=', ctx.user.id)
    .where(eb => (q ? matchPlayerName(q) : eb('u.id', '=', selectRecentPlayerIds(ctx))))
    .orderBy('u.searchName')
    .limit(SEARCH_LIMIT)
    .execute();
  return { items, next: null };
}
