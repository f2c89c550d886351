import { isFinished, settleLines } from '@pinnie/rules/games';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import { anyOf, updateMany } from '../../platform/database.js';
import { findSport } from '../sports/queries.js';
import { refreshStandings } from '../standings/refreshStandings.js';
import { refreshLifetimeStats } from '../stats/refreshLifetimeStats.js';
import { loadGamePlayers, saveGamePlayers } from './gamePlayers.js';
import { addLineUps } from './lineUps.js';
import { gamesChanged } from './tellPlayers.js';

const loadGames = (ctx, gameIds) =>
  ctx.db
    .selectFrom('games as g')
    .innerJoin('leagues as l', 'l.id', 'g.leagueId')
    .leftJoin('teams as home', 'home.id', 'g.homeTeamId')
    .leftJoin('teams as away', 'away.id', 'g.awayTeamId')
    .selectAll('g')
    .select(['l.sport', 'l.season', 'l.isGroupLeague', 'l.status as leagueStatus'])
    .select(['home.divisionId as homeDivisionId', 'away.divisionId as awayDivisionId'])
    .where('g.id', '=', anyOf(gameIds))
    .orderBy('g.startsAt')
    .execute();

async function deriveLines(ctx, games, enteredLines) {
  const linesByGameId = groupBy(enteredLines, 'gameId');
  const sports = {};
  const lines = [];
  for (const game of games) {
    sports[game.sport] ??= await findSport(ctx, game.sport);
    const { lines: gameLines, ...sportsmanship } = settleLines(game, sports[game.sport], linesByGameId[game.id] ?? []);
    lines.push(...gameLines.map(line => ({ ...line, ...pick(game, 'leagueId', 'sport', 'startsAt') })));
    Object.assign(game, sportsmanship, {
      lineUpStored: game.lineUpStored || isFinished(game),
      finishedAt: isFinished(game) ? (game.finishedAt ?? ctx.now) : null,
    });
  }
  await saveGamePlayers(ctx, lines);
  await updateMany(
    ctx.db,
    'games',
    games.map(game => pick(game, 'id', 'homeSportsmanship', 'awaySportsmanship', 'lineUpStored', 'finishedAt')),
  );
  return lines;
}

/**
 * Brings everything that is derived from these games into line with what their rows now say. Every change to a result
 * ends here. The caller holds `lockPlay`. `quiet` is for results of long ago: listeners then tell nobody.
 * `unsavedLines` replaces the games' stored `game_players` rows, so that each row is written once.
 */
export async function settleGames(ctx, gameIds, { quiet = false, unsavedLines } = {}) {
  const games = await loadGames(ctx, gameIds);
  if (!games.length) return;
  const enteredLines = unsavedLines ?? (await loadGamePlayers(ctx, gameIds));
  const newlyFinishedGames = games.filter(game => isFinished(game) && !game.lineUpStored);
  const lines = await deriveLines(ctx, games, await addLineUps(ctx, newlyFinishedGames, enteredLines));
  const userIds = uniq(lines.map(line => line.userId).filter(Boolean));

  await refreshStandings(ctx, uniq(games.flatMap(game => [game.homeDivisionId, game.awayDivisionId]).filter(Boolean)));
  await refreshLifetimeStats(ctx, userIds, uniq(games.map(game => game.sport)));
  await ctx.announce('gamesSettled', { games, lines, userIds, quiet });
  await ctx.announce('playersChanged', { userIds, quiet });

  gamesChanged(ctx, games);
  ctx.changed(
    'results',
    userIds.map(id => `player:${id}`),
  );
}
