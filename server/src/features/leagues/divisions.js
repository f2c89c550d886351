import { randomUUID } from 'node:crypto';
import differenceBy from 'lodash/differenceBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { anyOf, insertMany, updateMany } from '../../platform/database.js';
import { againstRule } from '../../platform/errors.js';

const NEW_DIVISION = { teamCount: 0, nights: [], fromTime: null, toTime: null };

function createDivisionRow(league, division, position) {
  const stored = division.id
    ? league.divisions.find(({ id }) => id === division.id)
    : { ...NEW_DIVISION, id: randomUUID() };
  if (!stored) throw againstRule('errors.changedMeanwhile');
  if (division.maxTeams < stored.teamCount) {
    throw againstRule('leagues.tooManyTeams', { field: `divisions.${position}.maxTeams`, teamCount: stored.teamCount });
  }
  const merged = { ...stored, ...division };
  return {
    ...pick(merged, 'name', 'maxTeams', 'fromTime', 'toTime'),
    id: stored.id,
    schoolId: league.schoolId,
    leagueId: league.id,
    nights: sortBy(uniq(merged.nights)),
    position,
  };
}

/** Replaces the divisions of `league`: an item with an `id` is updated, one without is added, and the rest are deleted. */
export async function saveDivisions(ctx, league, divisions, teams) {
  const rows = divisions.map((division, position) => createDivisionRow(league, division, position));
  const removedDivisions = differenceBy(league.divisions, rows, 'id');
  const occupiedDivision = removedDivisions.find(({ id }) => teams.some(team => team.divisionId === id));
  if (occupiedDivision) throw againstRule('leagues.divisionNotEmpty', { division: occupiedDivision.name });

  await ctx.db
    .deleteFrom('divisions')
    .where('id', '=', anyOf(removedDivisions.map(division => division.id)))
    .execute();
  await updateMany(ctx.db, 'divisions', rows);
  await insertMany(ctx.db, 'divisions', differenceBy(rows, league.divisions, 'id'));
}
