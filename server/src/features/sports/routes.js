import { sportSchema } from '@pinnie/rules/sports';
import { number, pageOf, text } from '../../platform/reply.js';
import { createSport, deleteSport, updateSport } from './customSports.js';
import { listSports } from './queries.js';

const sportReply = {
  key: text,
  name: text,
  icon: text,
  color: text,
  playersNeeded: number,
  stats: [{ key: text, name: text, short: text, scores: number, fantasy: number }],
};

export default [
  {
    method: 'GET',
    url: '/sports',
    access: 'member',
    reply: pageOf(sportReply),
    run: async ctx => ({ items: await listSports(ctx), next: null }),
  },
  {
    method: 'POST',
    url: '/sports',
    access: 'admin',
    body: sportSchema,
    status: 201,
    reply: sportReply,
    run: (ctx, { body }) => createSport(ctx, body),
  },
  {
    method: 'PUT',
    url: '/sports/:key',
    access: 'admin',
    body: sportSchema,
    reply: sportReply,
    run: (ctx, { params, body }) => updateSport(ctx, params.key, body),
  },
  { method: 'DELETE', url: '/sports/:key', access: 'admin', run: (ctx, { params }) => deleteSport(ctx, params.key) },
];
