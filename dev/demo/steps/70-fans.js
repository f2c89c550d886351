import { POLL_MINUTES } from '@pinnie/rules/stories';
import { DAY_MS, addMinutes } from '@pinnie/rules/time';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { gradePicks } from '../../../server/src/features/picks/gradePicks.js';
import { countClosedPolls } from '../../../server/src/features/stories/polls.js';
import { anyOf, insertMany } from '../../../server/src/platform/database.js';

const FAN_COUNT = 44;
const HISTORY_MS = 40 * DAY_MS;
const LOOKAHEAD_MS = 8 * DAY_MS;

async function addPicks(ctx, { random, maya }, fans, games) {
  const picks = games.flatMap(game => {
    const homeProbability = game.homeScore > game.awayScore ? 0.66 : 0.25 + random.next() * 0.35;
    // Maya's upcoming picks are left for whoever tries the demo.
    const pickers = fans.filter(fan => (fan !== maya || game.startsAt < ctx.now) && random.chance(0.7));
    return pickers.map(fan => ({
      schoolId: ctx.schoolId,
      leagueId: game.leagueId,
      gameId: game.id,
      userId: fan.id,
      teamId: random.chance(homeProbability) ? game.homeTeamId : game.awayTeamId,
      pickedAt: new Date(Math.min(ctx.now, game.startsAt - DAY_MS)),
    }));
  });
  await insertMany(ctx.db, 'picks', picks);
  await gradePicks(ctx, games);
}

async function addVotes(ctx, { random, maya }, games) {
  const { schoolId } = ctx;
  const polls = games
    .filter(game => game.status === 'final')
    .map(game => ({
      schoolId,
      gameId: game.id,
      closesAt: addMinutes(game.finishedAt, POLL_MINUTES),
      isAnnounced: true,
    }));
  const players = await ctx.db
    .selectFrom('gamePlayers')
    .select(['gameId', 'userId'])
    .where('gameId', '=', anyOf(polls.map(poll => poll.gameId)))
    .where('result', 'is not', null)
    .where('userId', 'is not', null)
    .orderBy('fantasy', 'desc')
    .execute();
  const votes = Object.values(groupBy(players, 'gameId'))
    .flatMap(lineUp =>
      lineUp.map(({ gameId, userId }) => {
        const nominee = random.chance(0.5) ? lineUp[0] : random.pick(lineUp.slice(0, 3));
        return { schoolId, gameId, voterId: userId, nomineeId: nominee.userId };
      }),
    )
    .filter(vote => vote.voterId !== vote.nomineeId && vote.voterId !== maya.id && random.chance(0.7));
  // The poll of Maya's latest game stays open, as if its score had been entered four hours ago.
  const mayaGameIds = players.filter(player => player.userId === maya.id).map(player => player.gameId);
  polls.findLast(poll => mayaGameIds.includes(poll.gameId)).closesAt = addMinutes(ctx.now, POLL_MINUTES - 4 * 60);
  await insertMany(ctx.db, 'gamePolls', polls, sql`on conflict do nothing`);
  await insertMany(ctx.db, 'gameVotes', votes);
  await countClosedPolls(ctx, { quiet: true });
}

async function addCheers(ctx, { random, maya }, fans) {
  const events = await ctx.db
    .selectFrom('feedEvents')
    .select(['id', 'kind', 'occurredAt'])
    .where('schoolId', '=', ctx.schoolId)
    .where(eb => eb('occurredAt', '>', new Date(ctx.now - 15 * DAY_MS)).or('kind', '=', 'title'))
    .orderBy('occurredAt')
    .execute();
  const otherFans = fans.filter(fan => fan !== maya);
  const maxCheerCounts = { result: 6, unlock: 8, streak: 16, upset: 24, title: FAN_COUNT };
  const cheers = events.flatMap(event =>
    random
      .sample(otherFans, random.int(1, maxCheerCounts[event.kind]))
      .map(fan => ({ schoolId: ctx.schoolId, eventId: event.id, userId: fan.id, createdAt: event.occurredAt })),
  );
  await insertMany(ctx.db, 'feedCheers', cheers);
}

function addFollows(ctx, { maya, leagues }) {
  const teams = [leagues.greek.teams[1], leagues.soccer.teams[0], leagues.basketball.teams.at(-1)];
  return insertMany(
    ctx.db,
    'teamFollows',
    teams.map(team => ({ schoolId: ctx.schoolId, teamId: team.id, userId: maya.id, createdAt: ctx.now })),
  );
}

/** Adds this season's picks, player-of-the-game votes, cheers and followed teams. */
export default function addFanActivity(campus) {
  return campus.as(null, async ctx => {
    const fans = [campus.maya, campus.theo, ...campus.random.sample(campus.students, FAN_COUNT)];
    const games = await ctx.db
      .selectFrom('games')
      .selectAll()
      .where('schoolId', '=', ctx.schoolId)
      .where('startsAt', '>', new Date(ctx.now - HISTORY_MS))
      .where('startsAt', '<', new Date(+ctx.now + LOOKAHEAD_MS))
      .where('homeTeamId', 'is not', null)
      .where('awayTeamId', 'is not', null)
      .orderBy('startsAt')
      .orderBy('venue')
      .execute();
    await addPicks(ctx, campus, fans, games);
    await addVotes(ctx, campus, games);
    await addCheers(ctx, campus, fans);
    await addFollows(ctx, campus);
    await ctx.announce('playersChanged', { userIds: fans.map(fan => fan.id), quiet: true });
  });
}
