import { leagueSchema } from '@pinnie/rules/leagues';
import { check } from '@pinnie/rules/validation';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import { InvalidInput, againstRule } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { ROSTER_SIZE } from '../teams/queries.js';
import { assertSportExists } from './createLeague.js';
import { saveDivisions } from './divisions.js';
import { loadLeague } from './queries.js';

/** Validates `change` together with the stored fields, since some rules compare two fields. */
function mergeChange(league, change) {
  const stored = mapValues(league, value => (value instanceof Date ? value.toISOString() : value));
  const { value, problems } = check(leagueSchema, { ...stored, ...change });
  if (problems) throw new InvalidInput(problems);
  return value;
}

const loadTeams = (ctx, leagueId) =>
  ctx.db
    .selectFrom('teams as t')
    .select(['name', 'divisionId', 'withdrawnAt'])
    .select(ROSTER_SIZE.as('memberCount'))
    .where('leagueId', '=', leagueId)
    .execute();

const findAnyGame = (ctx, leagueId) =>
  ctx.db.selectFrom('games').select('id').where('leagueId', '=', leagueId).limit(1).executeTakeFirst();

function assertTeamsStillFit(league, fields, teams) {
  if (teams.length && fields.isGroupLeague !== league.isGroupLeague)
    throw againstRule('leagues.groupFlagLocked', { field: 'isGroupLeague' });
  const largestTeam = maxBy(
    teams.filter(team => !team.withdrawnAt),
    'memberCount',
  );
  if (largestTeam?.memberCount > fields.maxRoster) {
    throw againstRule('leagues.rosterTooLarge', {
      field: 'maxRoster',
      team: largestTeam.name,
      memberCount: largestTeam.memberCount,
    });
  }
}

export async function updateLeague(ctx, id, change) {
  await lockPlay(ctx);
  const previous = await loadLeague(ctx, id);
  const { divisions, ...fields } = mergeChange(previous, change);
  if (fields.sport !== previous.sport) {
    await assertSportExists(ctx, fields.sport);
    if (await findAnyGame(ctx, id)) throw againstRule('leagues.sportLocked', { field: 'sport' });
  }
  const teams = await loadTeams(ctx, id);
  assertTeamsStillFit(previous, fields, teams);

  await ctx.db.updateTable('leagues').set(fields).where('id', '=', id).execute();
  await saveDivisions(ctx, previous, divisions, teams);
  await logChange(ctx, 'leagues.log.updated', { league: fields.name }, { link: `/leagues/${id}` });
  ctx.changed('leagues', `league:${id}`);
  await ctx.announce('leagueChanged', { league: { ...previous, ...fields }, previous });
  return loadLeague(ctx, id);
}

export async function deleteLeague(ctx, id) {
  await lockPlay(ctx);
  const league = await loadLeague(ctx, id);
  if ((await loadTeams(ctx, id)).length) throw againstRule('leagues.notEmpty');
  await ctx.db.deleteFrom('leagues').where('id', '=', id).execute();
  await logChange(ctx, 'leagues.log.deleted', { league: league.name });
  ctx.changed('leagues', `league:${id}`);
}
