import { POLL_MINUTES, selectPollWinners } from '@pinnie/rules/stories';
import { addMinutes } from '@pinnie/rules/time';
import { sql } from 'kysely';
import differenceBy from 'lodash/differenceBy.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import { anyOf, insertMany, rowsOf } from '../../platform/database.js';
import { selectGames } from '../games/queries.js';
import { matchupOf } from '../games/tellPlayers.js';
import { notify } from '../notices/notify.js';

const getClosingTime = game => addMinutes(game.finishedAt, POLL_MINUTES);

/**
 * Opens a poll for each newly final game unless `quiet`, deletes the poll of a reopened game, and marks the poll of a
 * corrected game for a recount, since its line-up may have changed.
 */
export function syncPolls(ctx, games, { quiet }) {
  const [finalGames, otherGames] = partition(games, { status: 'final' });
  const recentGames = quiet ? [] : finalGames.filter(game => getClosingTime(game) > ctx.now);
  return sql`
    with deleted as (
      delete from game_polls where game_id = any(${map(otherGames, 'id')})
    ), uncounted as (
      update game_polls set is_counted = false where game_id = any(${map(finalGames, 'id')}) and is_counted
    )
    insert into game_polls (school_id, game_id, closes_at)
    select ${ctx.schoolId}, * from unnest(${map(recentGames, 'id')}::uuid[], ${recentGames.map(getClosingTime)}::timestamptz[])
    on conflict do nothing`.execute(ctx.db);
}

/** Sends each user in `recipients` (`{ userId, gameId }`) one notice that links to their game. */
async function notifyPlayers(ctx, recipients, { kind, messageKey }) {
  if (!recipients.length) return;
  const games = await selectGames(ctx)
    .where('g.id', '=', anyOf(uniq(map(recipients, 'gameId'))))
    .execute();
  const gamesById = keyBy(games, 'id');
  const gameIdsByUserId = new Map(recipients.map(({ userId, gameId }) => [userId, gameId]));
  await notify(ctx, {
    kind,
    userIds: [...gameIdsByUserId.keys()],
    text({ id, t }) {
      const game = gamesById[gameIdsByUserId.get(id)];
      return {
        title: t(`${messageKey}.title`),
        body: t(`${messageKey}.body`, { matchup: matchupOf(game, t) }),
        link: `/games/${game.id}`,
      };
    },
  });
}

/** Asks the players of newly opened polls to vote. A result entered more than a day after the game sends no notice. */
export async function announcePolls(ctx) {
  const voters = await rowsOf(
    ctx.db,
    sql`
      with announced as (
        update game_polls set is_announced = true
        where school_id = ${ctx.schoolId} and not is_counted and not is_announced and closes_at > ${ctx.now}
        returning game_id
      )
      select p.user_id, p.game_id
      from announced join games g on g.id = announced.game_id join game_players p on p.game_id = g.id
      where g.ends_at > ${addMinutes(ctx.now, -POLL_MINUTES)} and p.result is not null and p.user_id is not null
        and not exists (select from game_votes where game_id = g.id and voter_id = p.user_id)`,
  );
  await notifyPlayers(ctx, voters, { kind: 'vote', messageKey: 'stories.pollOpened' });
}

/** Counts only the votes whose voter and nominee are both still in the line-up. */
const countVotes = (ctx, gameIds) =>
  rowsOf(
    ctx.db,
    sql`
      select v.school_id, v.game_id, v.nominee_id as user_id, poll.closes_at as awarded_at, nominee.fantasy,
        count(*) as vote_count
      from game_votes v
      join game_polls poll on poll.game_id = v.game_id
      join game_players nominee on nominee.game_id = v.game_id and nominee.user_id = v.nominee_id
      join game_players voter on voter.game_id = v.game_id and voter.user_id = v.voter_id
      where v.game_id = any(${gameIds}) and nominee.result is not null and voter.result is not null
      group by v.school_id, v.game_id, v.nominee_id, poll.closes_at, nominee.fantasy`,
  );

/** Stores the winners of every closed, uncounted poll. The caller holds `lockPlay`. With `quiet` it sends no notice. */
export async function countClosedPolls(ctx, { quiet = false } = {}) {
  const polls = await ctx.db
    .updateTable('gamePolls')
    .set({ isCounted: true })
    .where(sql`school_id = ${ctx.schoolId} and not is_counted and closes_at <= ${ctx.now}`)
    .returning('gameId')
    .execute();
  if (!polls.length) return;

  const gameIds = map(polls, 'gameId');
  const winners = Object.values(groupBy(await countVotes(ctx, gameIds), 'gameId')).flatMap(selectPollWinners);
  const previousWinners = await ctx.db
    .deleteFrom('playersOfTheGame')
    .where('gameId', '=', anyOf(gameIds))
    .returning(['gameId', 'userId'])
    .execute();
  await insertMany(
    ctx.db,
    'playersOfTheGame',
    winners.map(({ fantasy, ...row }) => row),
  );

  const newWinners = differenceBy(winners, previousWinners, winner => winner.gameId + winner.userId);
  if (!quiet) await notifyPlayers(ctx, newWinners, { kind: 'award', messageKey: 'stories.pollWon' });
  const userIds = uniq(map([...winners, ...previousWinners], 'userId'));
  if (userIds.length) await ctx.announce('playersChanged', { userIds, quiet });
  ctx.changed(gameIds.map(id => `poll:${id}`));
  ctx.changed(userIds.map(id => `player:${id}`));
}
