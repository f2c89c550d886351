import { NUDGE_INTERVAL_MINUTES, isUpcoming } from '@pinnie/rules/attendance';
import { isRosterOpen } from '@pinnie/rules/leagues';
import { addMinutes } from '@pinnie/rules/time';
import { againstRule, firstOr404, notAllowed } from '../../platform/errors.js';
import { loadGame, selectGames } from '../games/queries.js';
import { describeGame } from '../games/tellPlayers.js';
import { leagueRow } from '../leagues/queries.js';
import { notify } from '../notices/notify.js';
import { loadHeadcounts } from './queries.js';

const findCaller = (ctx, headcount) => headcount.players.find(player => player.userId === ctx.user.id);

/** Returns the `headcount` of the caller's team in `game` and the caller's `player` row, or throws a 403. */
export async function loadCallerTeam(ctx, game) {
  const headcount = (await loadHeadcounts(ctx, [game])).find(team => findCaller(ctx, team));
  if (!headcount) throw notAllowed('attendance.notYourGame');
  return { headcount, player: findCaller(ctx, headcount) };
}

export function assertUpcoming(ctx, game) {
  if (!isUpcoming(game, ctx.now)) throw againstRule('attendance.notUpcoming');
}

/** Loads a game and blocks rescheduling it until the transaction ends. */
const lockGameSchedule = (ctx, gameId) => firstOr404(selectGames(ctx).where('g.id', '=', gameId).forShare('g'));

/** Admins get both teams, a player gets their own, and anyone else gets none. */
export async function loadAttendance(ctx, gameId) {
  const game = await loadGame(ctx, gameId);
  if (game.status === 'forfeit') {
    const concession = await ctx.db
      .selectFrom('concessions')
      .selectAll()
      .where('gameId', '=', gameId)
      .executeTakeFirst();
    return { teams: [], concession };
  }
  const teams = (await loadHeadcounts(ctx, [game])).filter(team => ctx.isAdmin || findCaller(ctx, team));
  return { teams, isRosterOpen: isRosterOpen(await leagueRow(ctx, game.leagueId), ctx.now) };
}

export async function saveAnswer(ctx, gameId, { isAttending, startsAt }) {
  const game = await lockGameSchedule(ctx, gameId);
  const { player } = await loadCallerTeam(ctx, game);
  assertUpcoming(ctx, game);
  if (startsAt && Date.parse(startsAt) !== game.startsAt.getTime()) throw againstRule('attendance.rescheduled');
  if (isAttending && player.isSuspended) throw againstRule('attendance.suspended');

  const answer = { teamId: player.teamId, isAttending, answeredAt: ctx.now };
  await ctx.db
    .insertInto('attendance')
    .values({ schoolId: ctx.schoolId, gameId, userId: ctx.user.id, ...answer })
    .onConflict(conflict => conflict.columns(['gameId', 'userId']).doUpdateSet(answer))
    .execute();
  ctx.changed(`attendance:${gameId}`, 'staff:counts');
  await ctx.announce('playersChanged', { userIds: [ctx.user.id] });
}

/** Records a nudge, or throws a 409 if the team's previous one is more recent than `NUDGE_INTERVAL_MINUTES`. */
const recordNudge = (ctx, game, teamId) =>
  ctx.db
    .insertInto('gameAlerts')
    .values({
      schoolId: ctx.schoolId,
      gameId: game.id,
      teamId,
      kind: 'nudge',
      startsAt: game.startsAt,
      sentAt: ctx.now,
    })
    .onConflict(conflict =>
      conflict
        .columns(['gameId', 'teamId', 'kind', 'startsAt'])
        .doUpdateSet({ sentAt: ctx.now })
        .where('gameAlerts.sentAt', '<=', addMinutes(ctx.now, -NUDGE_INTERVAL_MINUTES)),
    )
    .returning('sentAt')
    .executeTakeFirstOrThrow(() => againstRule('attendance.nudgedRecently', { hours: NUDGE_INTERVAL_MINUTES / 60 }));

export async function nudgeUnanswered(ctx, gameId) {
  const game = await lockGameSchedule(ctx, gameId);
  const { headcount, player } = await loadCallerTeam(ctx, game);
  if (!player.isCaptain) throw notAllowed('teams.captainOnly');
  assertUpcoming(ctx, game);
  const userIds = headcount.players
    .filter(teammate => teammate.isAttending === null && !teammate.isCaptain)
    .map(teammate => teammate.userId);
  if (!userIds.length) throw againstRule('attendance.allAnswered');

  await recordNudge(ctx, game, headcount.teamId);
  await notify(ctx, {
    kind: 'nudge',
    userIds,
    text: reader => ({
      title: reader.t('attendance.nudge.title'),
      body: describeGame(game, reader),
      link: `/games/${gameId}`,
    }),
  });
  return { recipientCount: userIds.length };
}
