import { FEED_KINDS, cheerSchema } from '@pinnie/rules/feed';
import { choice, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { bool, number, pageOf, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { gameReply } from '../games/replies.js';
import { listFeed } from './queries.js';
import { saveCheer } from './saveCheer.js';

const eventReply = {
  id: text,
  kind: text,
  occurredAt: time,
  cheerCount: number,
  isCheered: bool,
  game: gameReply,
  winStreak: number,
  achievement: { title: text, description: text, icon: text, tier: text },
  holders: [playerReply],
  hasMoreHolders: bool,
};

export default [
  {
    method: 'GET',
    url: '/feed',
    access: 'member',
    query: record({ kind: choice(FEED_KINDS), ...pageFields }),
    reply: pageOf(eventReply),
    run: (ctx, { query }) => listFeed(ctx, query),
  },
  {
    method: 'PUT',
    url: '/feed/:id/cheer',
    access: 'member',
    body: cheerSchema,
    run: (ctx, { params, body }) => saveCheer(ctx, params.id, body),
  },
];
