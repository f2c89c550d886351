import { SIDES, isFinished, otherSide, winnerSide } from '@pinnie/rules/games';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { anyOf, insertMany, rowsOf } from '../../platform/database.js';
import { selectGames, teamIdsOf } from '../games/queries.js';
import { notify } from '../notices/notify.js';

/** Marks each of `gameIds` that has a follower as pending, and queues the sweep that sends the alerts. */
export async function queueResultAlerts(ctx, gameIds) {
  const queued = await rowsOf(
    ctx.db,
    sql`
      insert into result_alerts (school_id, game_id)
      select school_id, id from games g
      where id = ${anyOf(gameIds)} and exists (select from team_follows where team_id in (g.home_team_id, g.away_team_id))
      on conflict (game_id) do update set is_pending = true
      returning game_id`,
  );
  if (queued.length) await ctx.enqueue('sendResultAlerts', {}, { key: 'sendResultAlerts' });
}

const serializeResult = game => game.forfeitedBy ?? `${game.homeScore}-${game.awayScore}`;

function formatResult(game, t) {
  const names = Object.fromEntries(SIDES.map(side => [side, game[side]?.name ?? t('rules.games.undecided')]));
  if (game.status === 'final') return `${names.home} ${game.homeScore}–${game.awayScore} ${names.away}`;
  const side = winnerSide(game);
  return side
    ? t('scoreboard.forfeit', { winner: names[side], loser: names[otherSide(side)] })
    : t('scoreboard.doubleForfeit', names);
}

/** Clears the school's pending alerts, and returns the games whose result differs from the one last sent. */
async function claimChangedResults(ctx) {
  const alerts = await ctx.db
    .updateTable('resultAlerts')
    .set({ isPending: false })
    .where('schoolId', '=', ctx.schoolId)
    .where(sql`is_pending`)
    .returning(['gameId', 'sentResult'])
    .execute();
  const sentResults = new Map(alerts.map(alert => [alert.gameId, alert.sentResult]));
  const games = await selectGames(ctx)
    .where('g.id', '=', anyOf([...sentResults.keys()]))
    .orderBy('g.startsAt')
    .execute();
  const changedGames = games.filter(game => isFinished(game) && serializeResult(game) !== sentResults.get(game.id));
  await insertMany(
    ctx.db,
    'resultAlerts',
    changedGames.map(game => ({ schoolId: ctx.schoolId, gameId: game.id, sentResult: serializeResult(game) })),
    sql`on conflict (game_id) do update set sent_result = excluded.sent_result`,
  );
  return changedGames.map(game => ({ ...game, isCorrection: sentResults.get(game.id) !== null }));
}

/** Sends each follower one message that lists the new and corrected results of their teams. */
export async function notifyFollowers(ctx) {
  const games = await claimChangedResults(ctx);
  const follows = await ctx.db
    .selectFrom('teamFollows')
    .select(['userId', 'teamId'])
    .where('teamId', '=', anyOf(teamIdsOf(games)))
    .execute();
  const followsByUserId = groupBy(follows, 'userId');
  await notify(ctx, {
    kind: 'result',
    userIds: Object.keys(followsByUserId),
    text({ id, t }) {
      const teamIds = followsByUserId[id].map(follow => follow.teamId);
      const followedGames = games.filter(
        game => teamIds.includes(game.homeTeamId) || teamIds.includes(game.awayTeamId),
      );
      const [firstGame] = followedGames;
      const isCorrection = followedGames.every(game => game.isCorrection);
      return {
        title: t(isCorrection ? 'scoreboard.corrected' : 'scoreboard.result', {
          count: followedGames.length,
          league: firstGame.leagueName,
        }),
        body: followedGames.map(game => formatResult(game, t)).join('\n'),
        link: followedGames.length === 1 ? `/games/${firstGame.id}` : '/scores?tab=following',
      };
    },
  });
}
