import { closureSchema, closureScopeSchema, makeUpQuerySchema, makeUpsSchema } from '@pinnie/rules/closures';
import { record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { number, pageOf, text, time } from '../../platform/reply.js';
import { gameReply } from '../games/replies.js';
import { createClosure, previewClosure } from './createClosure.js';
import { acceptMakeUps, previewMakeUps } from './makeUps.js';
import { listClosures, loadClosure } from './queries.js';
import { classReply, closureDetailReply, closureGameReply, closureReply } from './replies.js';
import { undoClosure } from './undoClosure.js';

export default [
  {
    method: 'POST',
    url: '/closures',
    access: 'admin',
    body: closureSchema,
    status: 201,
    reply: closureDetailReply,
    run: (ctx, { body }) => createClosure(ctx, body),
  },
  {
    method: 'POST',
    url: '/closures/preview',
    access: 'admin',
    mode: 'preview',
    body: closureScopeSchema,
    reply: { venueOptions: [text], games: [closureGameReply], classes: [classReply], recipientCount: number },
    run: (ctx, { body }) => previewClosure(ctx, body),
  },
  {
    method: 'GET',
    url: '/closures',
    access: 'admin',
    query: record(pageFields),
    reply: pageOf(closureReply),
    run: (ctx, { query }) => listClosures(ctx, query),
  },
  {
    method: 'GET',
    url: '/closures/:id',
    access: 'admin',
    reply: closureDetailReply,
    run: (ctx, { params }) => loadClosure(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/closures/:id/undo',
    access: 'admin',
    reply: closureDetailReply,
    run: (ctx, { params }) => undoClosure(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/make-ups/preview',
    access: 'admin',
    mode: 'plain',
    body: makeUpQuerySchema,
    reply: { proposals: [{ game: gameReply, startsAt: time, venue: text }], unplacedGames: [gameReply] },
    run: (ctx, { body }) => previewMakeUps(ctx, body),
  },
  {
    method: 'POST',
    url: '/make-ups',
    access: 'admin',
    body: makeUpsSchema,
    reply: { gameCount: number, recipientCount: number },
    run: (ctx, { body }) => acceptMakeUps(ctx, body.games),
  },
];
