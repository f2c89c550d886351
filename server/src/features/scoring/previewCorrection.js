import differenceBy from 'lodash/differenceBy.js';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import union from 'lodash/union.js';
import { anyOf } from '../../platform/database.js';
import { describeAwards } from '../awards/describeAwards.js';
import { holdGame } from '../games/changeGame.js';
import { assertMayScore } from '../games/permissions.js';
import { selectGames } from '../games/queries.js';
import { teamsByPlayer } from '../games/statLines.js';

const listStandings = (ctx, leagueId) =>
  ctx.db
    .selectFrom('teams')
    .select(['id', 'name', 'color', 'rank', 'wins', 'losses', 'ties', 'points'])
    .select(eb => eb('pointsFor', '-', eb.ref('pointsAgainst')).as('differential'))
    .where('leagueId', '=', leagueId)
    .orderBy('rank')
    .execute();

async function listPlayoffMatchups(ctx, leagueId) {
  const games = await selectGames(ctx).where('g.leagueId', '=', leagueId).where('g.isPlayoff', '=', true).execute();
  return games.map(({ id, home, away }) => ({
    id,
    home: home && { name: home.name },
    away: away && { name: away.name },
  }));
}

const listAwards = (ctx, leagueId, userIds) =>
  ctx.db
    .selectFrom('awards as a')
    .innerJoin('users as u', 'u.id', 'a.userId')
    .select(['a.id', 'a.kind', 'a.code', 'u.displayName', 'u.cardPrivate'])
    .where('a.schoolId', '=', ctx.schoolId)
    .where(eb => eb('a.leagueId', '=', leagueId).or('a.userId', '=', anyOf(userIds)))
    .orderBy('u.searchName')
    .execute();

const takeSnapshot = async (ctx, leagueId, userIds) => ({
  standings: await listStandings(ctx, leagueId),
  bracket: await listPlayoffMatchups(ctx, leagueId),
  awards: await listAwards(ctx, leagueId, userIds),
});

/** Returns `{ id, before, after }` for each row that was added, removed or changed. */
function diffRows(rowsBefore, rowsAfter) {
  const beforeById = keyBy(rowsBefore, 'id');
  const afterById = keyBy(rowsAfter, 'id');
  return union(Object.keys(afterById), Object.keys(beforeById))
    .map(id => ({ id, before: beforeById[id] ?? null, after: afterById[id] ?? null }))
    .filter(({ before, after }) => !isEqual(before, after));
}

async function diffAwards(ctx, awardsBefore, awardsAfter) {
  const changes = await describeAwards(ctx, [
    ...differenceBy(awardsAfter, awardsBefore, 'id').map(award => ({ ...award, isGranted: true })),
    ...differenceBy(awardsBefore, awardsAfter, 'id').map(award => ({ ...award, isGranted: false })),
  ]);
  const getPlayerName = award =>
    award.cardPrivate && !ctx.isAdmin ? ctx.t('scoring.privatePlayer') : award.displayName;
  const groups = groupBy(changes, ({ isGranted, kind, code }) => `${isGranted}:${kind}:${code}`);
  return Object.entries(groups).map(([id, awards]) => ({ ...awards[0], id, playerNames: awards.map(getPlayerName) }));
}

/** Runs `applyCorrection` and reports its effects. The route's preview mode rolls the transaction back. */
export async function previewCorrection(ctx, gameId, applyCorrection) {
  const game = await holdGame(ctx, gameId);
  await assertMayScore(ctx, game);
  const userIds = [...(await teamsByPlayer(ctx, game)).keys()].filter(Boolean);

  const before = await takeSnapshot(ctx, game.leagueId, userIds);
  await applyCorrection();
  const after = await takeSnapshot(ctx, game.leagueId, userIds);
  return {
    standings: diffRows(before.standings, after.standings),
    bracket: diffRows(before.bracket, after.bracket),
    awards: await diffAwards(ctx, before.awards, after.awards),
  };
}
