import { blockedTimesSchema, venueSchema } from '@pinnie/rules/venues';
import { bool, number, pageOf } from '../../platform/reply.js';
import { loadBlockedTimes, saveBlockedTimes } from './blockedTimes.js';
import { listVenues } from './queries.js';
import { blockedTimeReply, venueReply } from './replies.js';
import { deleteVenue, saveVenue } from './saveVenue.js';

const blockedTimesReply = { items: [blockedTimeReply], limit: number, canEdit: bool };

export default [
  {
    method: 'GET',
    url: '/venues',
    access: 'member',
    reply: pageOf(venueReply),
    run: async ctx => ({ items: await listVenues(ctx), next: null }),
  },
  {
    method: 'PUT',
    url: '/venues',
    access: 'admin',
    body: venueSchema,
    reply: venueReply,
    run: (ctx, { body }) => saveVenue(ctx, body),
  },
  {
    method: 'DELETE',
    url: '/venues/:id',
    access: 'admin',
    run: (ctx, { params }) => deleteVenue(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/teams/:id/blocked-times',
    access: 'member',
    reply: blockedTimesReply,
    run: (ctx, { params }) => loadBlockedTimes(ctx, params.id),
  },
  {
    method: 'PUT',
    url: '/teams/:id/blocked-times',
    access: 'member',
    body: blockedTimesSchema,
    reply: blockedTimesReply,
    run: (ctx, { params, body }) => saveBlockedTimes(ctx, params.id, body.items),
  },
];
