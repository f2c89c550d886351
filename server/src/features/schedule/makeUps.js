import { DEFAULT_PLAYING_TIMES, DRAFT_LIMITS, estimateSlotCount } from '@pinnie/rules/schedule';
import { addDays, clockOf, dayOf, weekdayOf } from '@pinnie/rules/time';
import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';
import { anyOf } from '../../platform/database.js';
import { againstRule } from '../../platform/errors.js';
import { teamIdsOf } from '../games/queries.js';
import { loadPlanningContext } from './planningContext.js';
import { runPlanner } from './runPlanner.js';

const MIN_SEARCH_DAYS = 14;
const MAX_SEARCH_DAYS = 28;

/** Playoff games are left to staff, because their rounds must stay in order. */
const loadMovableGames = (ctx, gameIds) =>
  ctx.db
    .selectFrom('games as g')
    .innerJoin('leagues as l', 'l.id', 'g.leagueId')
    .innerJoin('teams as home', 'home.id', 'g.homeTeamId')
    .innerJoin('teams as away', 'away.id', 'g.awayTeamId')
    .select([
      'g.id',
      'g.leagueId',
      'g.divisionId',
      'g.homeTeamId',
      'g.awayTeamId',
      'g.startsAt',
      'l.lastDate as leagueLastDate',
    ])
    .where('g.schoolId', '=', ctx.schoolId)
    .where('g.id', '=', anyOf(gameIds))
    .where('g.isPlayoff', '=', false)
    .whereRef('home.divisionId', '=', 'g.divisionId')
    .whereRef('away.divisionId', '=', 'g.divisionId')
    .orderBy('g.startsAt')
    .orderBy('g.id')
    .execute();

/** Lists the venues that each league's games use. A league with no announced venue keeps the empty one. */
async function loadLeagueVenues(ctx, leagueIds) {
  const rows = await ctx.db
    .selectFrom('games')
    .select(['leagueId', 'venue'])
    .distinct()
    .where('leagueId', '=', anyOf(leagueIds))
    .where('venueKey', 'is not', null)
    .orderBy('venue')
    .execute();
  const rowsByLeague = groupBy(rows, 'leagueId');
  return leagueIds.map(leagueId => ({ leagueId, venues: rowsByLeague[leagueId]?.map(row => row.venue) ?? [''] }));
}

/** Fills a division's missing nights and hours from the defaults, widened to include the times of its `games`. */
function inferPlayingTimes(division, games, timezone) {
  const weekdays = games.map(game => weekdayOf(dayOf(game.startsAt, timezone)));
  const earliestStart = min(games.map(game => clockOf(game.startsAt, timezone)));
  return {
    ...division,
    nights: division.nights.length ? division.nights : uniq([...DEFAULT_PLAYING_TIMES.weekdays, ...weekdays]),
    fromTime: division.fromTime ?? min([earliestStart, DEFAULT_PLAYING_TIMES.fromTime]),
  };
}

/** Frees the slots of `games`, and blocks each of their teams on the day that it lost. */
function adaptContext(context, games) {
  const { timezone } = context;
  const gameIds = new Set(games.map(game => game.id));
  const gamesByDivision = groupBy(games, 'divisionId');
  const lostDays = games.flatMap(game =>
    teamIdsOf([game]).map(teamId => ({ teamId, date: dayOf(game.startsAt, timezone) })),
  );
  const lostDaysByTeam = groupBy(lostDays, 'teamId');
  return {
    ...context,
    divisions: context.divisions.map(division => inferPlayingTimes(division, gamesByDivision[division.id], timezone)),
    teams: context.teams.map(team => ({
      ...team,
      blockedTimes: [...team.blockedTimes, ...(lostDaysByTeam[team.id] ?? [])],
    })),
    publishedGames: context.publishedGames.filter(game => !gameIds.has(game.id)),
  };
}

async function planPlacements(ctx, games, options) {
  const firstDate = options.firstDate ?? addDays(dayOf(ctx.now, ctx.school.timezone), 1);
  const seasonEnd = max([addDays(firstDate, MIN_SEARCH_DAYS - 1), ...games.map(game => game.leagueLastDate)]);
  const leagueVenues = options.venues?.length
    ? []
    : await loadLeagueVenues(ctx, uniq(games.map(game => game.leagueId)));
  const settings = {
    ...DEFAULT_PLAYING_TIMES,
    divisionIds: uniq(games.map(game => game.divisionId)),
    firstDate,
    lastDate: options.lastDate
      ? min([options.lastDate, addDays(firstDate, DRAFT_LIMITS.days)])
      : min([seasonEnd, addDays(firstDate, MAX_SEARCH_DAYS - 1)]),
    venues: options.venues?.length ? options.venues : leagueVenues.flatMap(league => league.venues),
    leagueVenues,
  };
  const context = adaptContext(await loadPlanningContext(ctx, settings), games);
  if (estimateSlotCount(context, settings) > DRAFT_LIMITS.slots)
    throw againstRule('schedule.tooManySlots', DRAFT_LIMITS);
  return runPlanner(ctx.parts, 'runMakeUpPlanner', { context, settings, games, now: ctx.now });
}

/**
 * Proposes a new slot for each game, and saves nothing. `options` may set `firstDate`, `lastDate` and `venues`; the
 * defaults are two to four weeks from tomorrow, at the venues that each league already uses.
 * Returns `{ placed: [{ gameId, startsAt, venue }], unplacedGameIds }`.
 */
export async function proposeMakeUps(ctx, gameIds, options = {}) {
  const games = await loadMovableGames(ctx, gameIds);
  const placed = games.length ? await planPlacements(ctx, games, options) : [];
  const placedIds = new Set(placed.map(placement => placement.gameId));
  return { placed, unplacedGameIds: gameIds.filter(id => !placedIds.has(id)) };
}
