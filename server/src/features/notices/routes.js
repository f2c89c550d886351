import { noticeSchema, templateSchema } from '@pinnie/rules/notices';
import { choice, id, line, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { number, pageOf, text, time } from '../../platform/reply.js';
import { listAudienceOptions } from './audienceOptions.js';
import { HISTORY_FILTERS, RECIPIENT_FILTERS, listNotices, listRecipients, loadNotice, retryNotice } from './history.js';
import { countUnread, listInbox, markRead } from './inbox.js';
import { messageReply, noticeReply, recipientReply, templateReply } from './replies.js';
import { countRecipients, getQuota, sendNotice } from './sendNotice.js';
import { deleteTemplate, listTemplates, saveTemplate } from './templates.js';
import { unsubscribe } from './unsubscribe.js';

export default [
  {
    method: 'POST',
    url: '/notices',
    access: 'admin',
    body: noticeSchema,
    status: 201,
    reply: noticeReply,
    run: (ctx, { body }) => sendNotice(ctx, body),
  },
  {
    method: 'POST',
    url: '/notices/preview',
    access: 'admin',
    mode: 'plain',
    body: noticeSchema.pick(['audience']),
    reply: { recipientCount: number, emailCount: number },
    run: (ctx, { body }) => countRecipients(ctx, body.audience),
  },
  {
    method: 'GET',
    url: '/notices/audiences',
    access: 'admin',
    reply: { leagues: [{ id: text, name: text, season: text, divisions: [{ id: text, name: text }] }], venues: [text] },
    run: listAudienceOptions,
  },
  {
    method: 'GET',
    url: '/notices/quota',
    access: 'admin',
    reply: { remainingCount: number, resetsAt: time },
    run: getQuota,
  },
  {
    method: 'GET',
    url: '/notices',
    access: 'admin',
    query: record({ filter: choice(Object.keys(HISTORY_FILTERS)).default('all'), ...pageFields }),
    reply: pageOf(noticeReply),
    run: (ctx, { query }) => listNotices(ctx, query),
  },
  {
    method: 'GET',
    url: '/notices/:id',
    access: 'admin',
    reply: noticeReply,
    run: (ctx, { params }) => loadNotice(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/notices/:id/recipients',
    access: 'admin',
    query: record({ filter: choice(Object.keys(RECIPIENT_FILTERS)).default('failed'), ...pageFields }),
    reply: pageOf(recipientReply),
    run: (ctx, { params, query }) => listRecipients(ctx, params.id, query),
  },
  {
    method: 'POST',
    url: '/notices/:id/retry',
    access: 'admin',
    reply: noticeReply,
    run: (ctx, { params }) => retryNotice(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/notice-templates',
    access: 'admin',
    reply: { items: [templateReply] },
    run: async ctx => ({ items: await listTemplates(ctx) }),
  },
  {
    method: 'POST',
    url: '/notice-templates',
    access: 'admin',
    body: templateSchema,
    status: 201,
    reply: templateReply,
    run: (ctx, { body }) => saveTemplate(ctx, body),
  },
  {
    method: 'DELETE',
    url: '/notice-templates/:id',
    access: 'admin',
    run: (ctx, { params }) => deleteTemplate(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/me/inbox',
    access: 'member',
    query: record(pageFields),
    reply: pageOf(messageReply),
    run: (ctx, { query }) => listInbox(ctx, query),
  },
  { method: 'GET', url: '/me/inbox/unread', access: 'member', reply: { count: number }, run: countUnread },
  {
    method: 'POST',
    url: '/me/inbox/read',
    access: 'member',
    body: record({ id: id() }),
    run: (ctx, { body }) => markRead(ctx, body),
  },
  {
    method: 'POST',
    url: '/unsubscribe',
    access: 'public',
    query: record({ token: line(200).required() }),
    run: (ctx, { query }) => unsubscribe(ctx, query.token),
  },
];
