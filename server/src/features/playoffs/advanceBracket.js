import { isCalledOff } from '@pinnie/rules/games';
import {
  countRounds,
  formatRoundName,
  getMatchTeamIds,
  hasEnteredResult,
  resolveBracket,
} from '@pinnie/rules/playoffs';
import { sql } from 'kysely';
import difference from 'lodash/difference.js';
import isMatch from 'lodash/isMatch.js';
import { againstRule } from '../../platform/errors.js';
import { saveGame } from '../games/changeGame.js';
import { resetLineUps } from '../games/lineUps.js';
import { teamIdsOf } from '../games/queries.js';
import { settleGames } from '../games/settleGames.js';
import { findClash, findForfeitSlot } from '../games/slots.js';
import { gamesChanged } from '../games/tellPlayers.js';
import { notifyEntrants, notifyRemovedTeams } from './notifications.js';
import { loadBrackets } from './queries.js';

/** Whether the stored game of `match` differs from what the earlier rounds' results imply. */
function isOutdated(match) {
  if (match.isBye) return false;
  const storedAbsentSide = match.game.isWalkover ? match.game.forfeitedBy : null;
  return storedAbsentSide !== match.absentSide || !isMatch(match.game, getMatchTeamIds(match));
}

function assertNotPlayed(ctx, bracket, { game }) {
  if (!hasEnteredResult(game)) return;
  const getTeamName = teamId => bracket.seeds.find(team => team.id === teamId).name;
  throw againstRule('playoffs.laterGamePlayed', {
    round: formatRoundName(game.round, countRounds(bracket.seeds.length), ctx.t),
    home: getTeamName(game.homeTeamId),
    away: getTeamName(game.awayTeamId),
  });
}

async function findStatusColumns(ctx, { game, absentSide }, teamIds) {
  if (!absentSide && isCalledOff(game)) return {};
  const hasClash = Boolean(await findClash(ctx, { ...game, ...teamIds }));
  // A clash must not stop the earlier round's result from being saved.
  if (!absentSide) return { status: hasClash ? 'postponed' : 'scheduled', forfeitedBy: null };
  const slot = hasClash ? await findForfeitSlot(ctx, { ...game, ...teamIds }) : {};
  return { status: 'forfeit', forfeitedBy: absentSide, ...slot };
}

async function updateMatchGame(ctx, match) {
  const { game } = match;
  const teamIds = getMatchTeamIds(match);
  const isWalkover = match.absentSide !== null;
  await saveGame(ctx, game, { ...teamIds, ...(await findStatusColumns(ctx, match, teamIds)) });
  await resetLineUps(ctx, [{ ...game, ...teamIds }]);
  if (isWalkover) await ctx.db.updateTable('bracketGames').set({ isWalkover }).where('gameId', '=', game.id).execute();
  gamesChanged(ctx, [game, { ...game, ...teamIds }]);
}

/** Takes back a walkover while its game still has the teams that were credited with it. */
async function revertWalkover(ctx, game) {
  await saveGame(ctx, game, { status: 'scheduled', forfeitedBy: null });
  await ctx.db.updateTable('bracketGames').set({ isWalkover: false }).where('gameId', '=', game.id).execute();
}

/** Marks the forfeits of the withdrawn `teamId` as walkovers, so that correcting an earlier round reverts them. */
export async function markForfeitsAsWalkovers(ctx, teamId) {
  await sql`
    update bracket_games set is_walkover = true where game_id in (
      select id from games
      where (home_team_id = ${teamId} and forfeited_by = 'home') or (away_team_id = ${teamId} and forfeited_by = 'away')
    )`.execute(ctx.db);
}

async function notifyChangedTeams(ctx, matches) {
  const games = matches.map(match => match.game);
  const removedTeamIds = difference(teamIdsOf(games), teamIdsOf(matches.map(getMatchTeamIds)));
  const gamesToPlay = matches.filter(match => !match.absentSide).map(match => match.game);
  await notifyRemovedTeams(ctx, removedTeamIds, 'playoffs.notices.corrected', games[0].leagueId);
  await notifyEntrants(ctx, gamesToPlay, 'playoffs.notices.nextGame');
}

/**
 * Makes the games of `bracket` agree with its results. Recording or reverting a walkover settles that game, which
 * announces `gamesSettled` and so runs this function again on whatever is still outdated.
 */
async function advanceBracket(ctx, bracket, { quiet }) {
  const matches = resolveBracket(bracket.seeds, bracket.games).filter(isOutdated);
  for (const match of matches) assertNotPlayed(ctx, bracket, match);
  const settleMatches = settled =>
    settleGames(
      ctx,
      settled.map(match => match.game.id),
      { quiet },
    );

  const outdatedWalkovers = matches.filter(match => match.game.isWalkover);
  if (outdatedWalkovers.length) {
    for (const match of outdatedWalkovers) await revertWalkover(ctx, match.game);
    await settleMatches(outdatedWalkovers);
    return;
  }
  for (const match of matches) await updateMatchGame(ctx, match);
  if (!quiet) await notifyChangedTeams(ctx, matches);
  await settleMatches(matches.filter(match => match.absentSide));
}

/** Advances the outdated brackets of `leagueIds`. Each is reloaded first, since advancing one can recurse into others. */
export async function advanceBrackets(ctx, leagueIds, { quiet = false } = {}) {
  const brackets = await loadBrackets(ctx, leagueIds);
  const outdatedBrackets = brackets.filter(({ seeds, games }) => resolveBracket(seeds, games).some(isOutdated));
  if (!outdatedBrackets.length) return;
  await advanceBracket(ctx, outdatedBrackets[0], { quiet });
  if (outdatedBrackets.length > 1) await advanceBrackets(ctx, leagueIds, { quiet });
}
