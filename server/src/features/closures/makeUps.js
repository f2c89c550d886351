import { MAKE_UPS_MAX } from '@pinnie/rules/closures';
import { MINUTE_MS, addDays, dayOf } from '@pinnie/rules/time';
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import max from 'lodash/max.js';
import sortBy from 'lodash/sortBy.js';
import { anyOf } from '../../platform/database.js';
import { againstRule, notFound } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { selectGames } from '../games/queries.js';
import { slotColumns } from '../games/slots.js';
import { proposeMakeUps } from '../schedule/makeUps.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { notifyAttendees } from './notifyAttendees.js';
import { loadClosureRow, selectClosureGames } from './queries.js';
import { saveGames } from './saveGames.js';

const findPostponedGames = (ctx, closureId) =>
  (closureId ? selectClosureGames(ctx, closureId) : selectGames(ctx).orderBy('g.startsAt'))
    .where('g.status', '=', sql.lit('postponed'))
    .where('l.status', '!=', 'complete')
    .limit(MAKE_UPS_MAX)
    .execute();

/** Proposes a slot for each postponed game, by default from the day after the closure. Stores nothing. */
export async function previewMakeUps(ctx, { closureId, firstDate, lastDate, venues }) {
  const closure = closureId ? await loadClosureRow(ctx, closureId) : null;
  const games = await findPostponedGames(ctx, closureId);
  if (!games.length) return { proposals: [], unplacedGames: [] };

  const gamesById = keyBy(games, 'id');
  const { placed, unplacedGameIds } = await proposeMakeUps(ctx, Object.keys(gamesById), {
    firstDate: firstDate ?? addDays(max([dayOf(ctx.now, ctx.school.timezone), closure?.date]), 1),
    lastDate: lastDate ?? undefined,
    venues: venues?.length ? venues : undefined,
  });
  const proposals = placed.map(({ gameId, startsAt, venue }) => ({
    game: gamesById[gameId],
    startsAt: new Date(startsAt),
    venue,
  }));
  return {
    proposals: sortBy(proposals, ['startsAt', 'venue']),
    unplacedGames: unplacedGameIds.map(id => gamesById[id]),
  };
}

/** Moves postponed games to `slots`, all or none. The exclusion constraints reject a slot that is taken. */
export async function acceptMakeUps(ctx, slots) {
  await lockPlay(ctx);
  const slotsByGameId = keyBy(slots, 'gameId');
  const postponed = await selectGames(ctx)
    .where('g.id', '=', anyOf(Object.keys(slotsByGameId)))
    .execute();
  if (postponed.length < slots.length) throw notFound();
  if (postponed.some(game => game.status !== 'postponed')) throw againstRule('closures.notPostponed');
  if (slots.some(slot => new Date(slot.startsAt) <= ctx.now)) throw againstRule('closures.slotInPast');

  const games = postponed.map(game => {
    const { startsAt, venue } = slotsByGameId[game.id];
    const durationMinutes = (game.endsAt - game.startsAt) / MINUTE_MS;
    return { ...game, ...slotColumns(startsAt, durationMinutes, venue), status: 'scheduled', statusReason: null };
  });
  await saveGames(ctx, games, ['startsAt', 'endsAt', 'venue', 'venueKey']);
  await ctx.announce('gamesMoved', { games });

  const notice = await notifyAttendees(ctx, { kind: 'change', games, classes: [] });
  await logChange(ctx, 'closures.log.madeUp', { count: games.length });
  return { gameCount: games.length, recipientCount: notice?.recipientCount ?? 0 };
}
