import { badInput } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { findSport } from '../sports/queries.js';
import { loadLeague } from './queries.js';

export async function createLeague(ctx, { divisions, ...fields }) {
  const { schoolId, db } = ctx;
  if (!(await findSport(ctx, fields.sport))) throw badInput('leagues.unknownSport', { field: 'sport' });
  const { id } = await db
    .insertInto('leagues')
    .values({ ...fields, schoolId, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirst();
  await db
    .insertInto('divisions')
    .values(divisions.map(({ id: _id, ...division }, position) => ({ ...division, position, schoolId, leagueId: id })))
    .execute();
  await logChange(ctx, 'leagues.log.created', { league: fields.name }, { link: `/leagues/${id}` });
  ctx.changed('leagues');
  return loadLeague(ctx, id);
}
