import { fold } from '@pinnie/rules/text';
import { flag, line, record } from '@pinnie/rules/validation';
import { containing } from '../../platform/database.js';
import { page, pageFields } from '../../platform/paging.js';
import { pageOf } from '../../platform/reply.js';
import { schoolReply } from './replies.js';

function listSchools(ctx, query) {
  const matching = ctx.db
    .selectFrom('schools')
    .selectAll()
    .where('searchName', 'like', containing(fold(query.q)))
    .$if(Boolean(query.sso), schools =>
      schools.where('id', 'in', ctx.db.selectFrom('ssoProviders').select('schoolId')),
    );
  return page(matching, query, { by: ['searchName'] });
}

export default [
  {
    method: 'GET',
    url: '/schools',
    access: 'public',
    query: record({ q: line(100).default(''), sso: flag(), ...pageFields }),
    reply: pageOf(schoolReply),
    run: (ctx, { query }) => listSchools(ctx, query),
  },
];
