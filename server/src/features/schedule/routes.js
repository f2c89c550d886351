import { draftEditSchema, draftSettingsSchema, publishSchema } from '@pinnie/rules/schedule';
import { number } from '../../platform/reply.js';
import { deleteDraft, editDraft, loadDraft } from './drafts.js';
import { publishDraft } from './publishDraft.js';
import { draftReply, draftSummaryReply, planningContextReply } from './replies.js';
import { startDraft } from './startDraft.js';

export default [
  {
    method: 'GET',
    url: '/schedule/draft',
    access: 'admin',
    reply: { draft: draftReply, context: planningContextReply },
    run: ctx => loadDraft(ctx),
  },
  {
    method: 'POST',
    url: '/schedule/drafts',
    access: 'admin',
    body: draftSettingsSchema,
    status: 202,
    reply: draftSummaryReply,
    run: (ctx, { body }) => startDraft(ctx, body),
  },
  {
    method: 'PATCH',
    url: '/schedule/drafts/:id',
    access: 'admin',
    body: draftEditSchema,
    reply: draftSummaryReply,
    run: (ctx, { params, body }) => editDraft(ctx, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/schedule/drafts/:id',
    access: 'admin',
    run: (ctx, { params }) => deleteDraft(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/schedule/drafts/:id/publish',
    access: 'admin',
    body: publishSchema,
    reply: { gameCount: number },
    run: (ctx, { params, body }) => publishDraft(ctx, params.id, body),
  },
];
