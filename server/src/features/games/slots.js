import { SIDES, tidyVenue, venueKey } from '@pinnie/rules/games';
import { DAY_MS, MINUTE_MS, addMinutes } from '@pinnie/rules/time';
import { againstRule } from '../../platform/errors.js';
import { wordsFor } from '../../platform/language.js';
import { selectGames, teamIdsOf } from './queries.js';

const LONGEST_GAME_MINUTES = 24 * 60;

/** The columns that say when and where a game is. */
export const slotColumns = (startsAt, minutes, venue) => ({
  startsAt: new Date(startsAt),
  endsAt: addMinutes(startsAt, minutes),
  venue: tidyVenue(venue),
  venueKey: venueKey(venue),
});

/** A refusal that names what a game would clash with, or null. The database's constraints have the last word. */
export async function findClash(ctx, game) {
  const overlapping = await selectGames(ctx)
    .where('g.status', 'not in', ['cancelled', 'postponed'])
    .where('g.startsAt', '>', addMinutes(game.startsAt, -LONGEST_GAME_MINUTES))
    .where('g.startsAt', '<', game.endsAt)
    .where('g.endsAt', '>', game.startsAt)
    .execute();
  const { time } = wordsFor(ctx.language ?? 'en', ctx.school.timezone);
  const teamIds = teamIdsOf([game]);

  for (const other of overlapping.filter(({ id }) => id !== game.id)) {
    const team = SIDES.map(side => other[side]).find(crest => teamIds.includes(crest?.id));
    if (team) return againstRule('games.teamBusyAt', { team: team.name, time: time(other.startsAt) });
    if (venueKey(game.venue) && venueKey(game.venue) === venueKey(other.venue)) {
      return againstRule('games.venueBusyAt', { venue: other.venue, time: time(other.startsAt) });
    }
  }
  return null;
}

export async function assertSlotFree(ctx, game) {
  const clash = await findClash(ctx, game);
  if (clash) throw clash;
}

/** A forfeit occupies a slot, and the game's own may be taken. Returns one without a venue, whole days earlier if needed. */
export async function findForfeitSlot(ctx, game) {
  const durationMinutes = (game.endsAt - game.startsAt) / MINUTE_MS;
  let slot = slotColumns(game.startsAt, durationMinutes, '');
  while (await findClash(ctx, { ...game, ...slot })) slot = slotColumns(slot.startsAt - DAY_MS, durationMinutes, '');
  return slot;
}
