import { getClosureWindow } from '@pinnie/rules/closures';
import { venueKey } from '@pinnie/rules/games';
import { addDays, dayBounds, dayOf } from '@pinnie/rules/time';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { anyOf, rowsOf } from '../../platform/database.js';
import { teamIdsOf } from '../games/queries.js';
import { ROSTER_SIZE } from '../teams/queries.js';
import { resolveVenues } from '../venues/queries.js';

export const loadDivisions = (ctx, divisionIds) =>
  ctx.db
    .selectFrom('divisions as d')
    .innerJoin('leagues as l', 'l.id', 'd.leagueId')
    .select(['d.id', 'd.leagueId', 'd.name', 'd.nights', 'd.fromTime', 'd.toTime'])
    .select([
      'l.name as leagueName',
      'l.status as leagueStatus',
      'l.season',
      'l.gameMinutes',
      'l.firstDate',
      'l.lastDate',
    ])
    .where('d.schoolId', '=', ctx.schoolId)
    .where('d.id', '=', anyOf(divisionIds))
    .orderBy('l.name')
    .orderBy('l.id')
    .orderBy('d.position')
    .execute();

/** Lists the pairs of teams that share a player, of which at least one is in `divisionIds`. */
async function loadLinks(ctx, divisionIds) {
  const rows = await rowsOf(
    ctx.db,
    sql`
      select distinct least(own.team_id, other.team_id) as first_id, greatest(own.team_id, other.team_id) as second_id
      from teams t
      join memberships own on own.team_id = t.id and own.status = 'active'
      join memberships other on other.user_id = own.user_id and other.team_id <> t.id and other.status = 'active'
      join leagues l on l.id = other.league_id and l.school_id = ${ctx.schoolId} and l.status <> 'complete'
      where t.division_id = any(${divisionIds})
      order by 1, 2`,
  );
  return rows.map(({ firstId, secondId }) => [firstId, secondId]);
}

/** Loads every game of the divisions, and the games of the period that hold one of their venues, teams or players. */
function loadPublishedGames(ctx, { divisionIds, venues, linkedTeamIds }, { from, to }) {
  const teamIds = sql`any(${linkedTeamIds}::uuid[] || array(select id from teams where division_id = any(${divisionIds})))`;
  const isRelated = sql`(venue_key = any(${venues.map(venueKey)}) or home_team_id = ${teamIds} or away_team_id = ${teamIds})`;
  return ctx.db
    .selectFrom('games')
    .select(['id', 'divisionId', 'homeTeamId', 'awayTeamId', 'startsAt', 'endsAt', 'venue', 'status', 'isPlayoff'])
    .where('schoolId', '=', ctx.schoolId)
    .where('status', '!=', 'cancelled')
    .where(eb => eb('divisionId', '=', anyOf(divisionIds)).or(eb.between('startsAt', from, to).and(isRelated)))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
}

function getExclusion({ withdrawnAt, memberCount, minRoster }) {
  if (withdrawnAt) return 'withdrawn';
  return memberCount < minRoster ? 'short' : null;
}

async function loadTeams(ctx, divisionIds, otherTeamIds) {
  const teams = await ctx.db
    .selectFrom('teams as t')
    .innerJoin('leagues as l', 'l.id', 't.leagueId')
    .leftJoin('teamBlockedTimes as b', 'b.teamId', 't.id')
    .select(['t.id', 't.name', 't.divisionId', 't.withdrawnAt', 'l.minRoster', 'b.items as blockedTimes'])
    .select(ROSTER_SIZE.as('memberCount'))
    .where(eb => eb('t.divisionId', '=', anyOf(divisionIds)).or('t.id', '=', anyOf(otherTeamIds)))
    .orderBy('t.searchName')
    .orderBy('t.id')
    .execute();
  return teams.map(team => ({ ...team, blockedTimes: team.blockedTimes ?? [], exclusion: getExclusion(team) }));
}

/** Lists the fitness classes and call-offs that keep games out of a venue. A null `venue` means every venue. */
async function loadReservations(ctx, { firstDate, lastDate, venues }, { from, to }) {
  const classes = await ctx.db
    .selectFrom('fitnessClasses')
    .select(['title', 'venue', 'startsAt', 'endsAt'])
    .where('schoolId', '=', ctx.schoolId)
    .where('status', '=', 'scheduled')
    .where('venueKey', '=', anyOf(venues.map(venueKey)))
    .where(eb => eb.between('startsAt', from, to))
    .execute();
  const closures = await ctx.db
    .selectFrom('closures')
    .select(['date', 'fromTime', 'toTime', 'venues', 'reason'])
    .where('schoolId', '=', ctx.schoolId)
    .where('undoneAt', 'is', null)
    .where(eb => eb.between('date', firstDate, lastDate))
    .execute();
  const callOffs = closures.flatMap(closure => {
    const { from: startsAt, to: endsAt } = getClosureWindow(closure, ctx.school.timezone);
    return (closure.venues.length ? closure.venues : [null]).map(venue => ({
      title: closure.reason,
      venue,
      startsAt,
      endsAt,
    }));
  });
  return [...classes, ...callOffs];
}

/** Loads the current state of everything that a plan with `settings` depends on: the `context` of `createBoard`. */
export async function loadPlanningContext(ctx, settings) {
  const { timezone } = ctx.school;
  // A game on the day before or after the dates can still overlap a slot.
  const period = {
    from: dayBounds(addDays(settings.firstDate, -1), timezone).from,
    to: dayBounds(addDays(settings.lastDate, 1), timezone).to,
  };
  const divisions = await loadDivisions(ctx, settings.divisionIds);
  const divisionIds = divisions.map(division => division.id);
  const linked = await loadLinks(ctx, divisionIds);
  const linkedTeamIds = uniq(linked.flat());
  const publishedGames = await loadPublishedGames(ctx, { divisionIds, venues: settings.venues, linkedTeamIds }, period);
  return {
    timezone,
    divisions,
    linked,
    publishedGames,
    teams: await loadTeams(ctx, divisionIds, [...linkedTeamIds, ...teamIdsOf(publishedGames)]),
    venues: await resolveVenues(ctx, settings.venues),
    reservations: await loadReservations(ctx, settings, period),
  };
}

/** As `loadPlanningContext`, widened to cover draft `games` that were moved outside the dates or venues of `settings`. */
export function loadDraftContext(ctx, { settings, games }) {
  const placedGames = games.filter(game => game.startsAt);
  const instants = placedGames.map(game => game.startsAt).sort();
  const outerDates = instants.length
    ? [instants[0], instants.at(-1)].map(instant => dayOf(instant, ctx.school.timezone))
    : [];
  const dates = [settings.firstDate, settings.lastDate, ...outerDates].sort();
  const venues = uniq([...settings.venues, ...placedGames.map(game => game.venue)]);
  return loadPlanningContext(ctx, { ...settings, firstDate: dates[0], lastDate: dates.at(-1), venues });
}
