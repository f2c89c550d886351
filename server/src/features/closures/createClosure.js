import { getClosureWindow, getStatusAfterClosure, isCoveredByClosure } from '@pinnie/rules/closures';
import pick from 'lodash/pick.js';
import { insertMany } from '../../platform/database.js';
import { logChange } from '../changeLog/logChange.js';
import { cancelClassesInWindow } from '../fitness/closures.js';
import { selectGames } from '../games/queries.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { groupEventsByUser, notifyAttendees } from './notifyAttendees.js';
import { listVenuesInUse, loadClosure } from './queries.js';
import { saveGames } from './saveGames.js';

/** The games in `window`, each with the `status` that the closure gives it and its `previousStatus`. */
async function findCoveredGames(ctx, window, { status, reason }) {
  const games = await selectGames(ctx)
    .where('g.startsAt', '>=', window.dayStart)
    .where('g.startsAt', '<', window.to)
    .orderBy('g.startsAt')
    .orderBy('g.venue')
    .execute();
  return games
    .filter(game => isCoveredByClosure(game, window))
    .map(game => ({
      ...game,
      previousStatus: game.status,
      status: getStatusAfterClosure(game, status),
      statusReason: reason,
    }));
}

async function cancelClasses(ctx, window, reason) {
  const classes = await cancelClassesInWindow(ctx, { ...window, reason });
  return classes.map(fitnessClass => ({ ...fitnessClass, status: 'cancelled' }));
}

/** Cancels the classes for real, so the caller must roll the transaction back. */
export async function previewClosure(ctx, scope) {
  const window = getClosureWindow(scope, ctx.school.timezone);
  const venueOptions = await listVenuesInUse(ctx, scope.date);
  const games = await findCoveredGames(ctx, window, scope);
  const classes = await cancelClasses(ctx, window);
  return { venueOptions, games, classes, recipientCount: (await groupEventsByUser(ctx, games, classes)).size };
}

async function insertClosure(ctx, input, { games, classes, notice }) {
  const { id } = await ctx.db
    .insertInto('closures')
    .values({
      ...pick(input, 'date', 'fromTime', 'toTime', 'status', 'reason'),
      schoolId: ctx.schoolId,
      venues: input.venues ?? [],
      gameCount: games.length,
      classes: JSON.stringify(classes.map(row => pick(row, 'id', 'title', 'startsAt', 'venue'))),
      recipientCount: notice?.recipientCount ?? 0,
      noticeId: notice?.id,
      createdAt: ctx.now,
    })
    .returning('id')
    .executeTakeFirst();
  await insertMany(
    ctx.db,
    'closureGames',
    games.map(game => ({
      schoolId: ctx.schoolId,
      closureId: id,
      gameId: game.id,
      previousStatus: game.previousStatus,
      appliedStatus: game.status,
      originalStartsAt: game.startsAt,
    })),
  );
  return id;
}

export async function createClosure(ctx, input) {
  const { status, reason } = input;
  await lockPlay(ctx);
  const window = getClosureWindow(input, ctx.school.timezone);
  const games = await findCoveredGames(ctx, window, input);
  await saveGames(ctx, games);
  const classes = await cancelClasses(ctx, window, reason);

  const notice = await notifyAttendees(ctx, {
    kind: 'cancellation',
    games,
    classes,
    reason,
    mixedTitleKey: 'closures.title.calledOff',
  });
  const id = await insertClosure(ctx, input, { games, classes, notice });
  const link = `/admin/closures/${id}`;
  if (classes.length) await logChange(ctx, 'closures.log.classes', { reason, count: classes.length }, { link });
  await logChange(ctx, `closures.log.${status}`, { reason, count: games.length }, { link });
  return loadClosure(ctx, id);
}
