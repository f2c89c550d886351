import { venueKey } from '@pinnie/rules/games';
import { PLACEMENT_WINDOW_DAYS, placeMatches, rankCandidates, resolveBracket } from '@pinnie/rules/playoffs';
import { addDays, atLocal } from '@pinnie/rules/time';
import { anyOf } from '../../platform/database.js';
import { againstRule, notFound } from '../../platform/errors.js';
import { loadLeague } from '../leagues/queries.js';
import { resolveVenues } from '../venues/queries.js';
import { loadCandidates } from './queries.js';

function assertDivisionsAvailable(league, divisionIds) {
  if (league.closedAt) throw againstRule('playoffs.leagueClosed');
  for (const divisionId of divisionIds) {
    const division = league.divisions.find(({ id }) => id === divisionId);
    if (!division) throw notFound();
    if (division.bracketId) throw againstRule('playoffs.alreadySeeded', { division: division.name });
  }
}

async function loadSeeds(ctx, league, { divisionIds, teamIds }) {
  const teams = (await loadCandidates(ctx, league.id)).filter(team => divisionIds.includes(team.divisionId));
  const { qualified, excluded } = rankCandidates(teams, league);
  const excludedSeed = excluded.find(team => teamIds.includes(team.id));
  if (excludedSeed) throw againstRule(`playoffs.excluded.${excludedSeed.exclusion}`, { team: excludedSeed.name });
  const seeds = teamIds.map(teamId => qualified.find(team => team.id === teamId));
  if (seeds.includes(undefined)) throw notFound();
  return seeds;
}

/** Returns the games of any league that hold one of `venues` or of the seeded teams during the placement window. */
function loadExistingGames(ctx, { firstDate, venues, teamIds }) {
  const getMidnight = dayOffset => atLocal(addDays(firstDate, dayOffset), '00:00', ctx.school.timezone);
  return ctx.db
    .selectFrom('games')
    .select(['startsAt', 'endsAt', 'venue', 'homeTeamId', 'awayTeamId'])
    .where('schoolId', '=', ctx.schoolId)
    .where('startsAt', '>=', getMidnight(-1))
    .where('startsAt', '<', getMidnight(PLACEMENT_WINDOW_DAYS))
    .where('status', 'not in', ['cancelled', 'postponed'])
    .where(eb =>
      eb.or([
        eb('venueKey', '=', anyOf(venues.map(venueKey))),
        eb('homeTeamId', '=', anyOf(teamIds)),
        eb('awayTeamId', '=', anyOf(teamIds)),
      ]),
    )
    .execute();
}

/** Validates a `bracketSchema` request and places its games, without writing anything. */
export async function planBracket(ctx, leagueId, request) {
  const league = await loadLeague(ctx, leagueId);
  assertDivisionsAvailable(league, request.divisionIds);
  const seeds = await loadSeeds(ctx, league, request);
  const settings = {
    ...request,
    venues: await resolveVenues(ctx, request.venues),
    gameMinutes: league.gameMinutes,
    timeZone: ctx.school.timezone,
    now: ctx.now,
  };
  const games = placeMatches(resolveBracket(seeds), settings, await loadExistingGames(ctx, request));
  const gameCount = seeds.length - 1;
  if (games.length < gameCount)
    throw againstRule('playoffs.noRoom', { placedCount: games.length, gameCount, dayCount: PLACEMENT_WINDOW_DAYS });
  return { league, seeds, games };
}
