import { flag, line, record } from '@pinnie/rules/validation';
import { waiverSchema } from '@pinnie/rules/waivers';
import { pageFields } from '../../platform/paging.js';
import { bool, number, pageOf, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { exportAcceptances, listAcceptances } from './acceptances.js';
import {
  acceptWaiver,
  listWaivers,
  loadWaiver,
  loadWaiverStatus,
  publishWaiver,
  setWaiverRequired,
} from './waivers.js';

const waiverReply = { id: text, version: number, title: text, body: text, publishedAt: time };
const staffWaiverReply = { ...waiverReply, isRequired: bool, acceptanceCount: number };

export default [
  {
    method: 'GET',
    url: '/me/waiver',
    access: 'member',
    reply: { waiver: { id: text, version: number, acceptedAt: time } },
    run: loadWaiverStatus,
  },
  {
    method: 'GET',
    url: '/waivers/:id',
    access: 'member',
    reply: waiverReply,
    run: (ctx, { params }) => loadWaiver(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/waivers/:id/acceptances',
    access: 'member',
    run: (ctx, { params }) => acceptWaiver(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/waivers',
    access: 'admin',
    query: record(pageFields),
    reply: pageOf(staffWaiverReply),
    run: (ctx, { query }) => listWaivers(ctx, query),
  },
  {
    method: 'POST',
    url: '/waivers',
    access: 'admin',
    body: waiverSchema,
    status: 201,
    reply: staffWaiverReply,
    run: (ctx, { body }) => publishWaiver(ctx, body),
  },
  {
    method: 'PATCH',
    url: '/waivers/:id',
    access: 'admin',
    body: record({ isRequired: flag().required() }),
    reply: staffWaiverReply,
    run: (ctx, { params, body }) => setWaiverRequired(ctx, params.id, body.isRequired),
  },
  {
    method: 'GET',
    url: '/waivers/:id/acceptances',
    access: 'admin',
    query: record({ q: line(60), ...pageFields }),
    reply: pageOf({ ...playerReply, email: text, acceptedAt: time }),
    run: (ctx, { params, query }) => listAcceptances(ctx, params.id, query),
  },
  {
    method: 'GET',
    url: '/waivers/:id/export',
    access: 'admin',
    download: true,
    run: (ctx, { params }) => exportAcceptances(ctx, params.id),
  },
];
