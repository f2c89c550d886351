import { getReminderTime, getShortTeamWarningTime } from '@pinnie/rules/attendance';
import { sideOf } from '@pinnie/rules/games';
import { HOUR_MS } from '@pinnie/rules/time';
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import { transactAtEachSchool } from '../../platform/jobs.js';
import { selectGames } from '../games/queries.js';
import { describeGame } from '../games/tellPlayers.js';
import { notify } from '../notices/notify.js';
import { loadHeadcounts } from './queries.js';

// Covers the longest lead of any alert: a 09:00 warning for a game just before midnight.
const LOOKAHEAD_MS = 15 * HOUR_MS;

const startsWithinLookahead = now =>
  sql`g.status = 'scheduled' and g.starts_at > ${now} and g.starts_at <= ${new Date(now.getTime() + LOOKAHEAD_MS)}`;

/** Stores one alert of `kind` for each of `headcounts`, and returns those that had none for their start time. */
async function claimAlerts(ctx, kind, headcounts) {
  if (!headcounts.length) return [];
  const alert = { schoolId: ctx.schoolId, kind, sentAt: ctx.now };
  const insertedRows = await ctx.db
    .insertInto('gameAlerts')
    .values(headcounts.map(({ game, teamId }) => ({ ...alert, gameId: game.id, teamId, startsAt: game.startsAt })))
    .onConflict(conflict => conflict.doNothing())
    .returning(['gameId', 'teamId'])
    .execute();
  return headcounts.filter(({ gameId, teamId }) =>
    insertedRows.some(row => row.gameId === gameId && row.teamId === teamId),
  );
}

const sendReminder = (ctx, { game, players }) =>
  notify(ctx, {
    kind: 'reminder',
    userIds: players.filter(player => player.isAttending !== false).map(player => player.userId),
    text: reader => ({
      title: reader.t('attendance.reminder.title', { time: reader.time(game.startsAt) }),
      body: describeGame(game, reader),
      link: `/games/${game.id}`,
    }),
  });

const sendShortTeamWarning = (ctx, { game, teamId, players, attendingCount, requiredCount }) =>
  notify(ctx, {
    kind: 'shortTeam',
    userIds: players.filter(player => player.isCaptain).map(player => player.userId),
    text: reader => ({
      title: reader.t('attendance.shortTeam.title', { team: game[sideOf(game, teamId)].name }),
      body: `${reader.t('attendance.shortTeam.body', { attendingCount, requiredCount })}\n${describeGame(game, reader)}`,
      link: `/games/${game.id}`,
    }),
  });

async function sendSchoolAlerts(ctx) {
  // A game that another transaction is cancelling or moving is locked, and is left for the next sweep.
  const games = await selectGames(ctx)
    .where(startsWithinLookahead(ctx.now))
    .where('l.status', 'not in', ['draft', 'complete'])
    .forShare('g')
    .skipLocked()
    .execute();
  const gamesById = keyBy(games, 'id');
  const dueGames = games.filter(game => getShortTeamWarningTime(game.startsAt, ctx.school.timezone) <= ctx.now);
  const headcounts = (await loadHeadcounts(ctx, dueGames)).map(team => ({ ...team, game: gamesById[team.gameId] }));

  const reminderTeams = headcounts.filter(team => getReminderTime(team.game.startsAt) <= ctx.now);
  for (const team of await claimAlerts(ctx, 'reminder', reminderTeams)) await sendReminder(ctx, team);
  const shortTeams = headcounts.filter(team => team.isShort);
  for (const team of await claimAlerts(ctx, 'shortTeam', shortTeams)) await sendShortTeamWarning(ctx, team);
}

/** Sends the reminders and short-team warnings that are due, one transaction for each school. */
export async function sendGameAlerts(parts) {
  const schools = await parts.db
    .selectFrom('games as g')
    .select('g.schoolId')
    .distinct()
    .where(startsWithinLookahead(parts.clock.now()))
    .execute();
  await transactAtEachSchool(parts, schools, sendSchoolAlerts);
}
