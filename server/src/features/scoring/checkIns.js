import { isFinished, sideOf } from '@pinnie/rules/games';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { insertMany, updateMany } from '../../platform/database.js';
import { badInput, notFound } from '../../platform/errors.js';
import { findByEmail } from '../accounts/queries.js';
import { logChange } from '../changeLog/logChange.js';
import { holdGame, saveGame } from '../games/changeGame.js';
import { splitFormerPlayers } from '../games/formerPlayers.js';
import { assertMayScore } from '../games/permissions.js';
import { settleGames } from '../games/settleGames.js';
import { teamsByPlayer } from '../games/statLines.js';
import { gamesChanged, matchupOf } from '../games/tellPlayers.js';
import { loadSuspensionCheck } from '../players/suspended.js';
import { addMember } from '../teams/roster.js';
import { addPlayers } from './scoresheets.js';

/** A check-in can arrive after the final. The default line-up then applies only to a team with no check-ins. */
async function refreshDefaultLineUps(ctx, game, isCheckInSubject) {
  const players = await ctx.db
    .selectFrom('gamePlayers')
    .select(['id', 'teamId', 'userId', 'checkedIn', 'onRoster', 'byDefault'])
    .where('gameId', '=', game.id)
    .execute();
  const changedTeamIds = players.filter(isCheckInSubject).map(player => player.teamId);
  const storedRoster = players.filter(player => player.onRoster && changedTeamIds.includes(player.teamId));
  if (storedRoster.length === 0) return;

  const rosterIds = storedRoster.map(player => player.userId);
  const isSuspended = await loadSuspensionCheck(ctx, rosterIds);
  const teamsWithCheckIns = new Set(players.filter(player => player.checkedIn).map(player => player.teamId));
  const rows = storedRoster.map(({ id, teamId, userId, byDefault }) => ({
    id,
    byDefault: !teamsWithCheckIns.has(teamId) && (byDefault || !isSuspended(userId, game)),
  }));
  await updateMany(ctx.db, 'gamePlayers', rows);
}

// Clearance can change while a check-in is queued offline, so an uncleared player is logged instead of rejected.
async function logUnclearedCheckIns(ctx, game, checkIns) {
  const userIds = checkIns.filter(checkIn => checkIn.checkedIn).map(checkIn => checkIn.userId);
  const [{ players }] = await addPlayers(ctx, [game]);
  const uncleared = players.filter(player => userIds.includes(player.userId) && !player.checkedIn && !player.isCleared);
  const details = { matchup: matchupOf(game, ctx.t) };
  for (const { userId } of uncleared) {
    await logChange(ctx, 'scoring.log.unclearedCheckIn', details, { subjectId: userId, link: `/games/${game.id}` });
  }
}

async function saveCheckIns(ctx, game, checkIns) {
  const userIds = checkIns.map(({ userId }) => userId);
  if (uniq(userIds).length < userIds.length) throw badInput('scoring.duplicatePlayer');
  const { currentEntries, formerEntries } = await splitFormerPlayers(ctx, game, checkIns);
  const teamIdByUser = await teamsByPlayer(ctx, game);
  if (currentEntries.some(({ userId }) => !teamIdByUser.has(userId))) throw badInput('scoring.notOnEitherTeam');
  await logUnclearedCheckIns(ctx, game, currentEntries);

  const rows = currentEntries.map(({ userId, checkedIn }) => ({
    schoolId: ctx.schoolId,
    gameId: game.id,
    teamId: teamIdByUser.get(userId),
    userId,
    checkedIn,
  }));
  const formerRows = formerEntries.map(({ rowId, checkedIn }) => ({ id: rowId, checkedIn }));
  const onConflict = sql`on conflict (game_id, user_id) do update set checked_in = excluded.checked_in`;
  await insertMany(ctx.db, 'gamePlayers', rows, onConflict);
  await updateMany(ctx.db, 'gamePlayers', formerRows);
  const isCheckInSubject = player => userIds.includes(player.userId) || formerRows.some(({ id }) => id === player.id);
  await refreshDefaultLineUps(ctx, game, isCheckInSubject);
  await saveGame(ctx, game, {});
  if (isFinished(game)) await settleGames(ctx, [game.id]);
  gamesChanged(ctx, [game]);
  return { version: game.version + 1 };
}

export async function checkInPlayers(ctx, gameId, { checkIns }) {
  const game = await holdGame(ctx, gameId);
  await assertMayScore(ctx, game);
  return saveCheckIns(ctx, game, checkIns);
}

/** Adds the student with `email` to the roster of `teamId`, and checks them in. */
export async function addPlayerAtGame(ctx, gameId, { teamId, email }) {
  const game = await holdGame(ctx, gameId);
  if (!sideOf(game, teamId)) throw notFound();
  const user = await findByEmail(ctx.db, email);
  if (user?.schoolId !== ctx.schoolId) throw notFound('scoring.unknownEmail', { field: 'email' });

  await addMember(ctx, teamId, user.id, { byStaff: true });
  const details = { team: game[sideOf(game, teamId)].name };
  await logChange(ctx, 'scoring.log.playerAdded', details, { subjectId: user.id, link: `/teams/${teamId}` });
  return saveCheckIns(ctx, game, [{ userId: user.id, checkedIn: true }]);
}
