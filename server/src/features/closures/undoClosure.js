import { sql } from 'kysely';
import { againstRule } from '../../platform/errors.js';
import { anyOf } from '../../platform/database.js';
import { logChange } from '../changeLog/logChange.js';
import { restoreClasses } from '../fitness/closures.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { notifyAttendees } from './notifyAttendees.js';
import { loadClosure, loadClosureRow, selectClosureGames } from './queries.js';
import { saveGames } from './saveGames.js';

const IS_SLOT_TAKEN = sql`
  exists (
    select from team_slots s
    where s.team_id in (g.home_team_id, g.away_team_id) and s.during && tstzrange(g.starts_at, g.ends_at)
  ) or exists (
    select from games other
    where other.school_id = g.school_id and other.venue_key = g.venue_key
      and other.status not in ('cancelled', 'postponed')
      and tstzrange(other.starts_at, other.ends_at) && tstzrange(g.starts_at, g.ends_at)
  )`;

/** The games that are still as the closure left them: not rescheduled, reopened or called off again since. */
const findUnchangedGames = (ctx, closure) =>
  selectClosureGames(ctx, closure.id)
    .select(IS_SLOT_TAKEN.as('isSlotTaken'))
    .whereRef('g.status', '=', 'cg.appliedStatus')
    .whereRef('g.startsAt', '=', 'cg.originalStartsAt')
    .where('g.statusReason', '=', closure.reason)
    .where(
      sql`not exists (select from teams where id in (g.home_team_id, g.away_team_id) and withdrawn_at is not null)`,
    )
    .where(
      sql`not exists (
        select from closure_games later join closures c on c.id = later.closure_id
        where later.game_id = g.id and c.position > ${closure.position}
      )`,
    )
    .execute();

async function findUnchangedClassIds(ctx, closure) {
  const rows = await ctx.db
    .selectFrom('fitnessClasses')
    .select('id')
    .where('id', '=', anyOf(closure.classes.map(row => row.id)))
    .where('statusReason', '=', closure.reason)
    .execute();
  return rows.map(row => row.id);
}

/** Restores the closure's games and classes. A game whose slot was taken meanwhile ends up postponed. */
export async function undoClosure(ctx, id) {
  await lockPlay(ctx);
  const closure = await loadClosureRow(ctx, id);
  if (closure.undoneAt) throw againstRule('closures.alreadyUndone');

  const games = (await findUnchangedGames(ctx, closure))
    .filter(game => !(game.isSlotTaken && game.status === 'postponed'))
    .map(game => ({ ...game, status: game.isSlotTaken ? 'postponed' : game.previousStatus, statusReason: null }));
  await saveGames(ctx, games);
  const classes = await restoreClasses(ctx, await findUnchangedClassIds(ctx, closure));

  await notifyAttendees(ctx, {
    kind: 'change',
    games: games.map(game => ({ ...game, status: game.isSlotTaken ? 'postponed' : 'restored' })),
    classes: classes.map(fitnessClass => ({ ...fitnessClass, status: 'restored' })),
    mixedTitleKey: 'closures.title.undone',
  });
  await ctx.db.updateTable('closures').set({ undoneAt: ctx.now }).where('id', '=', id).execute();
  await logChange(ctx, 'closures.log.undone', { reason: closure.reason }, { link: `/admin/closures/${id}` });
  return loadClosure(ctx, id);
}
