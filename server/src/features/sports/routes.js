import { number, pageOf, text } from '../../platform/reply.js';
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
];
