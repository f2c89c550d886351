import omit from 'lodash/omit.js';
import { badInput } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { findSport } from '../sports/queries.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { loadLeague } from './queries.js';

export async function assertSportExists(ctx, sportKey) {
  if (!(await findSport(ctx, sportKey))) throw badInput('leagues.unknownSport', { field: 'sport' });
}

export async function createLeague(ctx, { divisions, ...fields }) {
  const { schoolId, db } = ctx;
  // The lock keeps a custom sport from being deleted between the check and the insert.
  await lockPlay(ctx);
  await assertSportExists(ctx, fields.sport);
  const { id } = await db
    .insertInto('leagues')
    .values({ ...fields, schoolId, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirst();
  await db
    .insertInto('divisions')
    .values(divisions.map((division, position) => ({ ...omit(division, 'id'), position, schoolId, leagueId: id })))
    .execute();
  await logChange(ctx, 'leagues.log.created', { league: fields.name }, { link: `/leagues/${id}` });
  ctx.changed('leagues');
  return loadLeague(ctx, id);
}
