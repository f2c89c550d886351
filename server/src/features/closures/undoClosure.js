import { sideOf } from '@pinnie/rules/games';
import { sql } from 'kysely';
import { againstRule } from '../../platform/errors.js';
import { anyOf } from '../../platform/database.js';
import { logChange } from '../changeLog/logChange.js';
import { restoreClasses } from '../fitness/closures.js';
import { teamIdsOf } from '../games/queries.js';
import { syncLeagueCompletion } from '../leagues/completion.js';
import { listOrderViolations } from '../playoffs/roundOrder.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { forfeitRemainingGames } from '../teams/forfeits.js';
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

// A team whose games are all cancelled can be moved to another division.
const HAS_SAME_DIVISION = sql`(g.is_playoff or not exists (
  select from teams where id in (g.home_team_id, g.away_team_id) and division_id <> g.division_id
))`;

/** The games that are still as the closure left them: not rescheduled, reopened, called off again or in a closed league. */
const findUnchangedGames = (ctx, closure) =>
  selectClosureGames(ctx, closure.id)
    .select(IS_SLOT_TAKEN.as('isSlotTaken'))
    .whereRef('g.status', '=', 'cg.appliedStatus')
    .whereRef('g.startsAt', '=', 'cg.originalStartsAt')
    .where('g.statusReason', '=', closure.reason)
    .where('l.closedAt', 'is', null)
    .where(HAS_SAME_DIVISION)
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

const findWithdrawnTeams = (ctx, games) =>
  ctx.db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('id', '=', anyOf(teamIdsOf(games)))
    .where('withdrawnAt', 'is not', null)
    .orderBy('withdrawnAt')
    .execute();

/** Returns those of `games` whose status the undo changes, each with its new `status`. */
async function planRestoration(ctx, games) {
  const restorableGames = games
    .filter(game => !game.isSlotTaken)
    .map(game => ({ ...game, status: game.previousStatus }));
  const violations = await listOrderViolations(ctx, restorableGames);
  const outOfOrderIds = violations.flatMap(({ feeder, nextGame }) => [feeder.id, nextGame.id]);
  const getStatus = game => (game.isSlotTaken || outOfOrderIds.includes(game.id) ? 'postponed' : game.previousStatus);
  return games
    .filter(game => getStatus(game) !== game.status)
    .map(game => ({ ...game, status: getStatus(game), statusReason: null }));
}

/**
 * Restores the closure's games and classes. A game ends up postponed if its slot was taken or it would break the order
 * of a bracket's rounds, and forfeited if one of its teams has withdrawn.
 */
export async function undoClosure(ctx, id) {
  await lockPlay(ctx);
  const closure = await loadClosureRow(ctx, id);
  if (closure.undoneAt) throw againstRule('closures.alreadyUndone');

  const games = await planRestoration(ctx, await findUnchangedGames(ctx, closure));
  await saveGames(ctx, games);
  const withdrawnTeams = await findWithdrawnTeams(ctx, games);
  for (const team of withdrawnTeams) await forfeitRemainingGames(ctx, team);
  const championshipLeagueIds = games.filter(game => game.isChampionship).map(game => game.leagueId);
  await syncLeagueCompletion(ctx, championshipLeagueIds);
  const classes = await restoreClasses(ctx, await findUnchangedClassIds(ctx, closure));

  const gamesToPlay = games.filter(game => !withdrawnTeams.some(team => sideOf(game, team.id)));
  await notifyAttendees(ctx, {
    kind: 'change',
    games: gamesToPlay.map(game => ({ ...game, status: game.status === 'postponed' ? 'postponed' : 'restored' })),
    classes: classes.map(fitnessClass => ({ ...fitnessClass, status: 'restored' })),
    mixedTitleKey: 'closures.title.undone',
  });
  await ctx.db.updateTable('closures').set({ undoneAt: ctx.now }).where('id', '=', id).execute();
  await logChange(ctx, 'closures.log.undone', { reason: closure.reason }, { link: `/admin/closures/${id}` });
  return loadClosure(ctx, id);
}
