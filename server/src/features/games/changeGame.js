import { isCalledOff, isFinished, judgeScoreWrite, reviseGame, touchesScore, venueKey } from '@pinnie/rules/games';
import { MINUTE_MS } from '@pinnie/rules/time';
import { againstRule, badInput, firstOr404, notAllowed } from '../../platform/errors.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { saveFormerStatLines, splitFormerPlayers } from './formerPlayers.js';
import { saveGamePlayers } from './gamePlayers.js';
import { logGame } from './logGame.js';
import { mayScore } from './permissions.js';
import { loadGame, selectGames } from './queries.js';
import { settleGames } from './settleGames.js';
import { assertSlotFree, slotColumns } from './slots.js';
import { applyStatLines } from './statLines.js';
import { gamesChanged, tellPlayers } from './tellPlayers.js';

const INCOMPLETE = ['needsScore', 'needsForfeiter'];
const ADMIN_ONLY_FIELDS = ['startsAt', 'venue', 'reason'];

/** Takes the school's turn to write, and gives a game with the score write that stands. */
export async function holdGame(ctx, id) {
  await lockPlay(ctx);
  return firstOr404(
    selectGames(ctx)
      .select(['g.homeRating', 'g.awayRating', 'g.scoreVersion', 'g.scoreDevice', 'g.scoreMadeAt'])
      .where('g.id', '=', id),
  );
}

export const saveGame = (ctx, game, columns) =>
  ctx.db
    .updateTable('games')
    .set({ ...columns, version: game.version + 1 })
    .where('id', '=', game.id)
    .execute();

async function assertMayChange(ctx, game, change) {
  if (ctx.isAdmin) return;
  const isAdminOnly =
    ADMIN_ONLY_FIELDS.some(field => change[field] !== undefined) ||
    isCalledOff(change) ||
    change.status === 'scheduled';
  if (isAdminOnly || !touchesScore(change) || !(await mayScore(ctx, game))) throw notAllowed('games.notYourGame');
}

/** Judges a score write and keeps it in the game's history, whether it wins or not. */
async function recordScoreWrite(ctx, game, { version, ageMs = 0, deviceId, ...change }) {
  const write = {
    version,
    status: change.status,
    device: deviceId ?? ctx.sessionId,
    madeAt: new Date(ctx.now - ageMs),
  };
  const { wins, conflict } = judgeScoreWrite(game, write);
  await ctx.db
    .insertInto('scoreWrites')
    .values({
      schoolId: ctx.schoolId,
      gameId: game.id,
      userId: ctx.user?.id,
      change: JSON.stringify(change),
      applied: wins,
      conflict,
      madeAt: write.madeAt,
    })
    .execute();
  return {
    wins,
    conflict,
    columns: { scoreVersion: game.version + 1, scoreDevice: write.device, scoreMadeAt: write.madeAt },
  };
}

function newsOf(before, after, now) {
  if (isCalledOff(after)) return after.status === before.status ? null : after.status;
  const hasMoved = +after.startsAt !== +before.startsAt || venueKey(after.venue) !== venueKey(before.venue);
  const isStillToCome = after.endsAt > now || before.endsAt > now;
  return after.status === 'scheduled' && isStillToCome && (hasMoved || before.status === 'postponed') ? 'moved' : null;
}

function logActionOf(before, after, change) {
  if (isFinished(before) && touchesScore(change)) return after.status === 'final' ? 'corrected' : 'forfeit';
  if (after.status !== before.status) return after.status;
  return touchesScore(change) ? null : 'scheduled';
}

/** Changes a held game's status, result, time or venue, with no check of who asks. */
export async function applyChange(ctx, game, change) {
  const { next, refusal } = reviseGame(game, change);
  // A running score that arrives after the final is a conflict that the final wins, not an error to hold a queue up.
  const isLateRunningScore = change.status === 'in_progress' && isFinished(game);
  const { currentEntries, formerEntries } = await splitFormerPlayers(ctx, game, change.stats);
  const stats = change.stats && currentEntries;
  const verdict =
    touchesScore(change) && (!refusal || isLateRunningScore)
      ? await recordScoreWrite(ctx, game, { ...change, ...next, stats })
      : null;
  if (verdict && !verdict.wins) {
    ctx.changed(`game:${game.id}`);
    return { ...game, conflict: true, overruled: { ...change, ...next } };
  }
  if (refusal) throw (INCOMPLETE.includes(refusal) ? badInput : againstRule)(`games.${refusal}`);

  const minutes = (game.endsAt - game.startsAt) / MINUTE_MS;
  const slot = slotColumns(
    change.startsAt ?? game.startsAt,
    minutes,
    change.venue === undefined ? game.venue : change.venue,
  );
  const takesSlot = !isCalledOff(next) && (change.startsAt !== undefined || change.venue !== undefined);
  if (takesSlot) await assertSlotFree(ctx, { ...game, ...slot });
  const statusReason = change.reason || (next.status === game.status ? game.statusReason : null);
  await saveGame(ctx, game, { ...next, ...slot, ...verdict?.columns, statusReason });
  if (takesSlot) await ctx.announce('gamesMoved', { games: [{ ...game, ...next, ...slot }] });
  if (formerEntries.length) await saveFormerStatLines(ctx, game, formerEntries);
  const unsavedLines = stats && (await applyStatLines(ctx, game, stats));
  if (isFinished(next)) await settleGames(ctx, [game.id], { unsavedLines });
  else if (unsavedLines) await saveGamePlayers(ctx, unsavedLines);

  const after = await loadGame(ctx, game.id);
  const news = newsOf(game, after, ctx.now);
  if (news) await tellPlayers(ctx, [after], news, change.reason);
  const action = logActionOf(game, after, change);
  if (action) await logGame(ctx, action, after);
  gamesChanged(ctx, [after]);
  return { ...after, conflict: Boolean(verdict?.conflict), overruled: verdict?.conflict ? game : null };
}

export async function changeGame(ctx, id, change) {
  const game = await holdGame(ctx, id);
  await assertMayChange(ctx, game, change);
  return applyChange(ctx, game, change);
}
