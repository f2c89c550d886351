import { randomUUID } from 'node:crypto';
import { sideOf } from '@pinnie/rules/games';
import { countRounds, getMatchTeamIds, hasEnteredResult, resolveBracket } from '@pinnie/rules/playoffs';
import { anyOf, insertMany } from '../../platform/database.js';
import { againstRule, firstOr404 } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { teamIdsOf } from '../games/queries.js';
import { settleGames } from '../games/settleGames.js';
import { slotColumns } from '../games/slots.js';
import { gamesChanged } from '../games/tellPlayers.js';
import { findUnfinishedStatus, syncLeagueCompletion } from '../leagues/completion.js';
import { leagueRow } from '../leagues/queries.js';
import { setLeagueStatus } from '../leagues/status.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { notifyEntrants, notifyRemovedTeams } from './notifications.js';
import { planBracket } from './planBracket.js';
import { loadBrackets } from './queries.js';

const loadBracket = async (ctx, leagueId, id) =>
  (await loadBrackets(ctx, [leagueId])).find(bracket => bracket.id === id);

async function insertBracket(ctx, { league, seeds, games }, divisionIds) {
  const { schoolId, db } = ctx;
  const bracketId = randomUUID();
  const matches = resolveBracket(seeds, games)
    .filter(match => !match.isBye)
    .map(match => ({ ...match, gameId: randomUUID() }));
  const gameRows = matches.map(match => ({
    id: match.gameId,
    schoolId,
    leagueId: league.id,
    divisionId: (match.home.team ?? seeds[0]).divisionId,
    ...getMatchTeamIds(match),
    ...slotColumns(match.game.startsAt, league.gameMinutes, match.game.venue),
    isPlayoff: true,
    isChampionship: match.round === countRounds(seeds.length),
  }));
  const seedRows = seeds.map((team, index) => ({ schoolId, bracketId, seed: index + 1, teamId: team.id }));
  const matchRows = matches.map(({ gameId, round, position }) => ({ schoolId, bracketId, gameId, round, position }));

  await db
    .insertInto('brackets')
    .values({ id: bracketId, schoolId, leagueId: league.id, createdAt: ctx.now })
    .execute();
  await db.updateTable('divisions').set({ bracketId }).where('id', '=', anyOf(divisionIds)).execute();
  await insertMany(db, 'games', gameRows);
  await insertMany(db, 'bracketSeeds', seedRows);
  await insertMany(db, 'bracketGames', matchRows);
  return loadBracket(ctx, league.id, bracketId);
}

/** Creates a bracket and all its games. With `quiet`, nobody is notified. */
export async function publishBracket(ctx, leagueId, request, { quiet = false } = {}) {
  await lockPlay(ctx);
  const plan = await planBracket(ctx, leagueId, request);
  const tiedSeed = plan.seeds.find(team => team.tiedWith.length > 0);
  if (tiedSeed && !request.tiesSettled) throw againstRule('playoffs.unsettledTie', { team: tiedSeed.name });

  const bracket = await insertBracket(ctx, plan, request.divisionIds);
  await setLeagueStatus(ctx, plan.league, 'playoffs', { quiet });
  if (!quiet) await notifyEntrants(ctx, bracket.games, 'playoffs.notices.qualified');
  const details = { league: plan.league.name, teamCount: plan.seeds.length };
  await logChange(ctx, 'playoffs.log.published', details, { link: `/leagues/${leagueId}?tab=playoffs` });
  gamesChanged(ctx, bracket.games);
  return bracket;
}

/** Whether `game` is a forfeit that staff cannot reopen, because one of its teams has withdrawn. */
const isWithdrawalForfeit = (game, seeds) =>
  game.status === 'forfeit' && seeds.some(team => team.isWithdrawn && sideOf(game, team.id));

/** Cancels the forfeits among `games`, which removes the stats, awards and cup points derived from them. */
async function cancelForfeits(ctx, games) {
  const gameIds = games.filter(game => game.status === 'forfeit').map(game => game.id);
  await ctx.db
    .updateTable('games')
    .set({ status: 'cancelled', forfeitedBy: null })
    .where('id', '=', anyOf(gameIds))
    .execute();
  await settleGames(ctx, gameIds, { quiet: true });
}

/** Deletes a bracket and its games, provided that every result follows from a withdrawal. */
export async function deleteBracket(ctx, id) {
  await lockPlay(ctx);
  const { leagueId } = await firstOr404(
    ctx.db.selectFrom('brackets').select('leagueId').where('schoolId', '=', ctx.schoolId).where('id', '=', id),
  );
  const { games, seeds } = await loadBracket(ctx, leagueId, id);
  if (games.some(game => hasEnteredResult(game) && !isWithdrawalForfeit(game, seeds)))
    throw againstRule('playoffs.hasResults');

  const expectedGames = games.filter(game => game.status !== 'cancelled');
  const link = `/leagues/${leagueId}`;
  await notifyRemovedTeams(ctx, teamIdsOf(expectedGames), 'playoffs.notices.deleted', leagueId);
  await ctx.db.deleteFrom('brackets').where('id', '=', id).execute();
  await cancelForfeits(ctx, games);
  await ctx.db
    .deleteFrom('games')
    .where('id', '=', anyOf(games.map(game => game.id)))
    .execute();

  const league = await leagueRow(ctx, leagueId);
  if (league.status === 'playoffs') await setLeagueStatus(ctx, league, await findUnfinishedStatus(ctx, leagueId));
  await syncLeagueCompletion(ctx, [leagueId]);
  await logChange(ctx, 'playoffs.log.deleted', { league: league.name }, { link });
  gamesChanged(ctx, games);
}
