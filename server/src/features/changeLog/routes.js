import { day, line, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { pageOf, text, time } from '../../platform/reply.js';
import { listChanges } from './queries.js';

export default [
  {
    method: 'GET',
    url: '/admin/log',
    access: 'admin',
    query: record({ q: line(60), date: day(), ...pageFields }),
    reply: pageOf({ id: text, text, link: text, createdAt: time, actorName: text, actorColor: text }),
    run: (ctx, { query }) => listChanges(ctx, query),
  },
];
