import { fold } from '@pinnie/rules/text';
import { sql } from 'kysely';
import { csvFile } from '../../platform/csv.js';
import { containing } from '../../platform/database.js';
import { page } from '../../platform/paging.js';
import { playerColumns } from '../accounts/replies.js';
import { loadWaiver } from './waivers.js';

const selectAcceptances = (ctx, waiverId) =>
  ctx.db
    .selectFrom('waiverAcceptances as a')
    .innerJoin('users as u', 'u.id', 'a.userId')
    .select([...playerColumns('u'), 'u.email', 'a.acceptedAt'])
    .where('a.waiverId', '=', waiverId);

export async function listAcceptances(ctx, waiverId, { q, ...paging }) {
  await loadWaiver(ctx, waiverId);
  const acceptances = selectAcceptances(ctx, waiverId).$if(Boolean(q), query =>
    query.where('u.searchName', 'like', containing(fold(q))),
  );
  return page(acceptances, paging, { by: ['a.acceptedAt', 'a.userId'], direction: 'desc' });
}

export async function exportAcceptances(ctx, waiverId) {
  const { version } = await loadWaiver(ctx, waiverId);
  const acceptances = await selectAcceptances(ctx, waiverId)
    .select(sql`to_char(a.accepted_at at time zone ${ctx.school.timezone}, 'YYYY-MM-DD HH24:MI')`.as('localTime'))
    .orderBy('a.acceptedAt')
    .execute();
  return csvFile(
    `waiver-version-${version}`,
    ['name', 'email', 'version', 'acceptedAt'].map(column => ctx.t(`waivers.columns.${column}`)),
    acceptances.map(({ displayName, email, localTime }) => [displayName, email, version, localTime]),
  );
}
