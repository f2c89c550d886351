import { noticeSchema } from '@pinnie/rules/notices';
import { id, line, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { number, pageOf, text, time } from '../../platform/reply.js';
import { countUnread, listInbox, markRead } from './inbox.js';
import { sendNotice } from './sendNotice.js';
import { unsubscribe } from './unsubscribe.js';

const noticeReply = {
  id: text,
  schoolId: text,
  senderId: text,
  audience: { type: text, refId: text, date: text, venue: text },
  title: text,
  body: text,
  channels: [text],
  sentAt: time,
  recipientCount: number,
  status: text,
};

const messageReply = { id: text, kind: text, title: text, body: text, link: text, sentAt: time, readAt: time };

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
