import { dayBounds } from '@pinnie/rules/time';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { anyOf } from '../../platform/database.js';
import { firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { playerColumns } from '../accounts/replies.js';
import { assertMayScore, matchScorableGames } from '../games/permissions.js';
import { selectGames, teamIdsOf } from '../games/queries.js';
import { activeMembers } from '../teams/queries.js';
import { addClearance } from './clearance.js';

const SCORESHEET_COLUMNS = ['g.homeRating', 'g.awayRating', 'l.playersNeeded'];
// Deleting an account leaves an empty row in each of its teams' games.
const HAS_USER_OR_ENTRY = sql`(p.user_id is not null or p.on_roster or p.checked_in or p.stat_values is not null)`;

const listGamePlayers = (ctx, gameIds) =>
  ctx.db
    .selectFrom('gamePlayers as p')
    .leftJoin('users as u', 'u.id', 'p.userId')
    .select(['p.id', 'p.gameId', 'p.teamId', 'p.checkedIn', 'p.byDefault', 'p.onRoster', 'p.statValues'])
    .select(['p.rating as sportsmanship', ...playerColumns('u')])
    .where('p.gameId', '=', anyOf(gameIds))
    .where(HAS_USER_OR_ENTRY)
    .orderBy('u.searchName')
    .execute();

/** Returns the current `members`, then everyone else who has a row in `gamePlayers`. */
function mergePlayers(members, gamePlayers) {
  const memberIds = new Set(members.map(member => member.userId));
  const rostered = members.map(member => ({
    ...member,
    ...gamePlayers.find(player => player.userId === member.userId),
    isOnRoster: true,
  }));
  const others = gamePlayers
    .filter(player => !memberIds.has(player.userId))
    .map(player => ({ ...player, isOnRoster: player.onRoster }));
  return [...rostered, ...others].map(player => ({
    ...player,
    id: player.userId ?? player.id,
    checkedIn: Boolean(player.checkedIn || player.byDefault),
    values: player.statValues ?? {},
  }));
}

/** Returns `games` with their `players`, using the same number of queries for any number of games. */
export async function addPlayers(ctx, games) {
  const gameIds = games.map(game => game.id);
  const membersByTeam = groupBy(await activeMembers(ctx, teamIdsOf(games)), 'teamId');
  const gamePlayersByGame = groupBy(await listGamePlayers(ctx, gameIds), 'gameId');
  const players = games.flatMap(game => {
    const members = teamIdsOf([game]).flatMap(teamId => membersByTeam[teamId] ?? []);
    return mergePlayers(members, gamePlayersByGame[game.id] ?? []).map(player => ({ ...player, gameId: game.id }));
  });
  const playersByGame = groupBy(await addClearance(ctx, players), 'gameId');
  return games.map(game => ({ ...game, players: playersByGame[game.id] ?? [] }));
}

export async function loadScoresheet(ctx, gameId) {
  const game = await firstOr404(selectGames(ctx).select(SCORESHEET_COLUMNS).where('g.id', '=', gameId));
  await assertMayScore(ctx, game);
  const [scoresheet] = await addPlayers(ctx, [game]);
  return scoresheet;
}

const pageScorableGames = (ctx, condition, paging) =>
  page(selectGames(ctx).select(SCORESHEET_COLUMNS).where(matchScorableGames(ctx)).where(condition), paging, {
    by: ['g.startsAt', 'g.venue', 'g.id'],
  });

export function listGamesOnDate(ctx, { date, ...paging }) {
  const { from, to } = dayBounds(date, ctx.school.timezone);
  return pageScorableGames(ctx, sql`g.starts_at >= ${from} and g.starts_at < ${to}`, paging);
}

export function listGamesMissingScores(ctx, paging) {
  const condition = sql`g.status in ('scheduled', 'in_progress') and g.starts_at < ${ctx.now} and g.ends_at < ${ctx.now}
    and g.home_team_id is not null and g.away_team_id is not null`;
  return pageScorableGames(ctx, condition, paging);
}

export async function listScoresheets(ctx, query) {
  const { items, next } = await listGamesOnDate(ctx, query);
  return { items: await addPlayers(ctx, items), next };
}
